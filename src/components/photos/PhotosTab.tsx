import { useState, type ReactElement } from 'react';
import { ArtefactStrip } from '@/components/artefacts/ArtefactStrip';
import { EmptyState } from '@/components/common/EmptyState';
import { ListHeader } from '@/components/common/PagedList';
import { QueryView } from '@/components/common/QueryView';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Row } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/ListRow';
import { usePhotoImport } from '@/hooks/photos/usePhotoImport';
import { useZonePhotos } from '@/hooks/photos/useZonePhotos';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ImportStatus } from './ImportStatus';
import { PhotoGrid } from './PhotoGrid';

export function PhotosTab({ zoneId }: { zoneId: string }): ReactElement {
  const navigation = useAppNavigation();
  const photosQuery = useZonePhotos(zoneId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The sheet stays open under the picker: iOS cannot present one while a modal is closing.
  const photoImport = usePhotoImport(zoneId, () => setIsSheetOpen(false));

  function openCapture(): void {
    setIsSheetOpen(false);
    navigation.navigate('Capture', { zoneId });
  }

  return (
    <>
      <QueryView query={photosQuery}>
        {(photos) => (
          <PhotoGrid
            photos={photos}
            pagination={photosQuery}
            onSelect={(photo) => navigation.navigate('PhotoDetail', { zoneId, photoId: photo.id })}
            ListHeaderComponent={
              <ListHeader>
                {photos.length > 0 && (
                  <Row wrap gap="sm">
                    <Button
                      fill
                      isCompact
                      variant="secondary"
                      icon="motion-play-outline"
                      title="Timelapse"
                      onPress={() => navigation.navigate('TimelapseBuilder', { zoneId })}
                    />
                    <Button
                      fill
                      isCompact
                      variant="secondary"
                      icon="compare"
                      title="Compare"
                      onPress={() => navigation.navigate('Compare', { zoneId })}
                    />
                  </Row>
                )}
                <ImportStatus photoImport={photoImport} />
                <SyncStatus />
                <ArtefactStrip zoneId={zoneId} />
              </ListHeader>
            }
            ListEmptyComponent={
              <EmptyState
                icon="camera-outline"
                title="No photos yet"
                message="Photograph this zone from the same spot every few days, and watch it change."
              >
                <Button
                  title="Add the first photo"
                  icon="camera-plus-outline"
                  onPress={() => setIsSheetOpen(true)}
                />
              </EmptyState>
            }
          />
        )}
      </QueryView>
      <FloatingButton icon="camera-plus" label="Add photo" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet title="Add photo" onClose={() => setIsSheetOpen(false)}>
          <LinkRow
            icon="camera-outline"
            title="Take a photo"
            description="Line it up with your last one"
            onPress={openCapture}
          />
          <LinkRow
            icon="image-multiple-outline"
            title="Choose from library"
            description="Older photos keep their dates"
            isLoading={photoImport.isPending}
            onPress={photoImport.startImport}
          />
        </BottomSheet>
      )}
    </>
  );
}
