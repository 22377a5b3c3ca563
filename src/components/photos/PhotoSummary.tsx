import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { FailedOperationPanel } from '@/components/sync/FailedOperationPanel';
import { WaitingChip } from '@/components/sync/SyncStatus';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { UPLOAD_STATES } from '@/constants/labels';
import { useUpdatePhotoDate } from '@/hooks/photos/usePhoto';
import { useIsWaitingForConnection, useOperations } from '@/hooks/sync/useOperations';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ZonePhoto } from '@/service/photos/mergeQueuedPhotos';
import { concernsPhoto, filterByKind } from '@/service/sync/operations';
import { formatDateTime, toWallClock } from '@/utils/dates';

export function PhotoSummary({ photo }: { photo: ZonePhoto }): ReactElement {
  const navigation = useAppNavigation();
  const [editedTime, setEditedTime] = useState<Date | null>(null);
  const updateDate = useUpdatePhotoDate(photo);
  const operations = useOperations().filter(({ request }) => concernsPhoto(request, photo.id));
  const isWaiting =
    useIsWaitingForConnection() && operations.some(({ state }) => state === 'pending');
  const failedUpload = filterByKind(operations, 'uploadPhoto').find(
    ({ state }) => state === 'failed',
  );

  function saveDate(time: Date): void {
    setEditedTime(null);
    updateDate.mutate(time);
  }

  return (
    <SectionCard
      title={formatDateTime(photo.takenAt)}
      accessory={
        photo.uploadState === 'done' && (
          <IconButton
            icon="calendar-edit"
            label="Change date"
            onPress={() => setEditedTime(toWallClock(photo.takenAt))}
          />
        )
      }
    >
      <Row wrap gap="sm">
        {photo.source === 'camera' ? (
          <Chip icon="cctv" label="Ring camera" />
        ) : (
          <Chip icon="cellphone" label="Added by you" />
        )}
        {photo.uploadState !== 'done' && <Chip {...UPLOAD_STATES[photo.uploadState]} />}
        {isWaiting && <WaitingChip />}
      </Row>
      {photo.isDateEstimated && !failedUpload && (
        <Banner message="This photo had no date, so it shows when you added it." />
      )}
      {failedUpload && (
        <FailedOperationPanel operation={failedUpload} onRemoved={() => navigation.goBack()} />
      )}
      {editedTime && (
        <BottomSheet title="When was it taken?" onClose={() => setEditedTime(null)}>
          <DateTimeRow
            label="Date"
            mode="date"
            value={editedTime}
            maximumDate={new Date()}
            onChange={setEditedTime}
          />
          <DateTimeRow label="Time" mode="time" value={editedTime} onChange={setEditedTime} />
          <Button title="Save date" onPress={() => saveDate(editedTime)} />
        </BottomSheet>
      )}
    </SectionCard>
  );
}
