import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { FittedFrame } from '@/components/common/FittedFrame';
import { QueryView } from '@/components/common/QueryView';
import { ScreenFooter } from '@/components/common/ScrollScreen';
import { MediaImage } from '@/components/photos/MediaImage';
import { BoxEditor } from '@/components/plants/BoxEditor';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { overlayColors, spacing } from '@/constants/theme';
import { usePhoto } from '@/hooks/photos/usePhoto';
import { useRequestIdentification } from '@/hooks/plants/useIdentification';
import { useRecordPlant } from '@/hooks/plants/usePlants';
import type { ScreenProps } from '@/navigation/types';
import { getAspectRatio, WHOLE_PHOTO_BOX } from '@/utils/geometry';

const CENTRED_BOX = { x: 0.2, y: 0.2, width: 0.6, height: 0.6 };

export function MarkPlantScreen({ navigation, route }: ScreenProps<'MarkPlant'>): ReactElement {
  const { zoneId, photoId, plant } = route.params;
  const photoQuery = usePhoto({ zoneId, photoId });
  const box = useSharedValue(plant?.latestPhoto?.box ?? CENTRED_BOX);
  const requestIdentification = useRequestIdentification({ zoneId, photoId });
  const recordPlant = useRecordPlant(zoneId);

  function identifyPlant(): void {
    requestIdentification.mutate(box.get(), {
      onSuccess: (identificationId) =>
        navigation.replace('IdentifyResult', { zoneId, photoId, identificationId }),
    });
  }

  function tagKnownPlant(plantId: string): void {
    recordPlant.mutate(
      { choice: { plantId }, tag: { photoId, box: box.get() } },
      { onSuccess: () => navigation.goBack() },
    );
  }

  return (
    <QueryView query={photoQuery}>
      {(photo) => (
        <>
          <Column fill gap="md" style={styles.stage}>
            <FittedFrame aspectRatio={getAspectRatio(photo)}>
              {(size) => (
                <>
                  <MediaImage
                    id={photoId}
                    size="full"
                    contentFit="fill"
                    style={StyleSheet.absoluteFill}
                  />
                  <BoxEditor box={box} size={size} />
                </>
              )}
            </FittedFrame>
            <AppText variant="metadata" color="overlay" style={styles.hint}>
              Drag a box around one plant.
            </AppText>
          </Column>
          <ScreenFooter>
            <Row wrap gap="sm">
              <Button
                fill
                isCompact
                variant="secondary"
                title="Use whole photo"
                onPress={() => box.set(WHOLE_PHOTO_BOX)}
              />
              {!plant && (
                <Button
                  fill
                  isCompact
                  variant="secondary"
                  title="I know this plant"
                  onPress={() =>
                    navigation.navigate('ChoosePlant', { zoneId, tag: { photoId, box: box.get() } })
                  }
                />
              )}
            </Row>
            {plant ? (
              <Button
                icon="heart-pulse"
                title="Check its health"
                isLoading={recordPlant.isPending}
                onPress={() => tagKnownPlant(plant.id)}
              />
            ) : (
              <Button
                icon="leaf"
                title="Identify"
                isLoading={requestIdentification.isPending}
                onPress={identifyPlant}
              />
            )}
          </ScreenFooter>
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  stage: { padding: spacing.md, backgroundColor: overlayColors.backdrop },
  hint: { textAlign: 'center' },
});
