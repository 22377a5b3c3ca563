import { useState, type ReactElement } from 'react';
import { SquareThumbnail } from '@/components/photos/MediaImage';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useZonePhotos } from '@/hooks/photos/useZonePhotos';
import { formatDateTime } from '@/utils/dates';
import type { ComparedPhoto } from './SplitView';

interface PhotoPickerRowProps {
  title: string;
  zoneId: string;
  photo: ComparedPhoto;
  excludedPhotoId: string;
  onChange: (photo: ComparedPhoto) => void;
}

export function PhotoPickerRow({
  title,
  zoneId,
  photo,
  excludedPhotoId,
  onChange,
}: PhotoPickerRowProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const photosQuery = useZonePhotos(zoneId);
  const choices = (photosQuery.data ?? []).filter(
    ({ id, uploadState }) => id !== excludedPhotoId && uploadState === 'done',
  );

  function selectPhoto(selectedPhoto: ComparedPhoto): void {
    setIsPicking(false);
    onChange(selectedPhoto);
  }

  return (
    <>
      <Touchable
        label={`${title}, ${formatDateTime(photo.takenAt)}`}
        onPress={() => setIsPicking(true)}
      >
        <Row>
          <SquareThumbnail photoId={photo.id} />
          <Column fill>
            <AppText>{title}</AppText>
            <SecondaryText>{formatDateTime(photo.takenAt)}</SecondaryText>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
      {isPicking && (
        <BottomSheet
          hasList
          title={`Choose the ${title.toLowerCase()} photo`}
          onClose={() => setIsPicking(false)}
        >
          <PhotoGrid photos={choices} pagination={photosQuery} onSelect={selectPhoto} />
        </BottomSheet>
      )}
    </>
  );
}
