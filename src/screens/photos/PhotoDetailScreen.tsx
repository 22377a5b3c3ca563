import type { ReactElement } from 'react';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { PhotoActions } from '@/components/photos/PhotoActions';
import { PhotoSummary } from '@/components/photos/PhotoSummary';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PhotoPlants } from '@/components/plants/PhotoPlants';
import { Button } from '@/components/ui/Button';
import { usePhoto } from '@/hooks/photos/usePhoto';
import type { ScreenProps } from '@/navigation/types';

export function PhotoDetailScreen({ navigation, route }: ScreenProps<'PhotoDetail'>): ReactElement {
  const photoQuery = usePhoto(route.params);
  return (
    <QueryView query={photoQuery} skeletonHeight={240}>
      {(photo) => (
        <ScrollScreen
          header={
            <PhotoViewer
              photo={photo}
              onChangePhoto={(photoId) => navigation.setParams({ photoId })}
            />
          }
          footer={
            <Button
              icon="leaf"
              title="Identify plant"
              isDisabled={photo.uploadState === 'failed'}
              onPress={() => navigation.navigate('MarkPlant', route.params)}
            />
          }
        >
          <PhotoSummary photo={photo} />
          <PhotoPlants photo={photo} />
          <PhotoActions photo={photo} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
