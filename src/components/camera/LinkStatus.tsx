import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { MediaImage } from '@/components/photos/MediaImage';
import { SecondaryText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { radii } from '@/constants/theme';
import type { CameraLink } from '@/types/api.generated';
import { formatDateTime } from '@/utils/dates';
import { describeErrorCode } from '@/utils/errorMessages';

/** The last snapshot, why the last attempt failed, and when the next one is. */
export function LinkStatus({ link }: { link: CameraLink }): ReactElement {
  const { status, lastPhotoId, lastFailure, lastCaptureAt, nextCaptureAt } = link;
  return (
    <>
      {lastPhotoId && <MediaImage id={lastPhotoId} size="full" style={snapshotStyles.snapshot} />}
      {lastFailure && status !== 'expired' && (
        <Banner
          tone={status === 'error' ? 'critical' : 'warning'}
          message={describeErrorCode(`camera_${lastFailure}`)}
        />
      )}
      <Column>
        <SecondaryText>
          {lastCaptureAt
            ? `Last snapshot: ${formatDateTime(new Date(lastCaptureAt))}`
            : 'No snapshot yet'}
        </SecondaryText>
        {nextCaptureAt && (
          <SecondaryText>Next: {formatDateTime(new Date(nextCaptureAt))}</SecondaryText>
        )}
      </Column>
    </>
  );
}

export const snapshotStyles = StyleSheet.create({
  snapshot: { aspectRatio: 16 / 9, borderRadius: radii.input },
});
