import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PagedList, type PagedListProps } from '@/components/common/PagedList';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { UPLOAD_STATES } from '@/constants/labels';
import { radii, spacing } from '@/constants/theme';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { ZonePhoto } from '@/service/photos/mergeQueuedPhotos';
import { formatDateTime, formatShortDate } from '@/utils/dates';
import { groupPhotosByMonth } from '@/utils/groupPhotosByMonth';
import { MediaImage } from './MediaImage';

const COLUMN_COUNT = 3;

interface PhotoGridProps extends Pick<
  PagedListProps<unknown>,
  'pagination' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  photos: ZonePhoto[];
  onSelect: (photo: ZonePhoto) => void;
}

export function PhotoGrid({ photos, onSelect, ...listProps }: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const rows = useMemo(() => groupPhotosByMonth(photos, COLUMN_COUNT), [photos]);
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const cellSize = (gridWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT;

  // Index keys let the list recycle a row's cells.
  function renderCell(photo: ZonePhoto, index: number): ReactElement {
    const status = photo.uploadState === 'done' ? undefined : UPLOAD_STATES[photo.uploadState];
    return (
      <Touchable
        key={index}
        label={`Photo from ${formatDateTime(photo.takenAt)}${status ? `, ${status.label}` : ''}`}
        onPress={() => onSelect(photo)}
        style={[styles.cell, { width: cellSize, height: cellSize }]}
      >
        <MediaImage id={photo.id} size="thumbnail" style={StyleSheet.absoluteFill} />
        {status ? (
          <Chip {...status} />
        ) : (
          <Chip
            tone={photo.isDateEstimated ? 'warning' : 'overlay'}
            icon={photo.source === 'camera' ? 'cctv' : undefined}
            label={photo.isDateEstimated ? 'No date' : formatShortDate(photo.takenAt)}
          />
        )}
      </Touchable>
    );
  }

  return (
    <PagedList
      data={rows}
      getItemType={(row) => row.type}
      ItemSeparatorComponent={null}
      renderItem={({ item: row }) =>
        row.type === 'month' ? (
          <AppText variant="bodyStrong" role="heading" style={styles.month}>
            {row.title}
          </AppText>
        ) : (
          <Row gap="sm" style={styles.row}>
            {row.photos.map(renderCell)}
          </Row>
        )
      }
      {...listProps}
    />
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  month: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.sm },
  cell: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.section,
    backgroundColor: tones.neutral.tint,
  },
}));
