import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { useDeletePhoto } from '@/hooks/photos/usePhoto';
import { useSetCover } from '@/hooks/zones/useZones';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ZonePhoto } from '@/service/photos/mergeQueuedPhotos';

export function PhotoActions({ photo }: { photo: ZonePhoto }): ReactElement {
  const navigation = useAppNavigation();
  const setCover = useSetCover(photo.zoneId);
  const deletePhoto = useDeletePhoto({ zoneId: photo.zoneId, photoId: photo.id }, () =>
    navigation.goBack(),
  );
  return (
    <Card>
      {photo.uploadState === 'done' && (
        <LinkRow
          icon="star-outline"
          title="Set as zone cover"
          isLoading={setCover.isPending}
          onPress={() => setCover.mutate(photo.id)}
        />
      )}
      <LinkRow
        isDestructive
        icon="trash-can-outline"
        title="Delete photo"
        onPress={deletePhoto.mutate}
      />
    </Card>
  );
}
