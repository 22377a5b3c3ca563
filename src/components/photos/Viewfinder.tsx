import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { FittedFrame } from '@/components/common/FittedFrame';
import { AppSlider } from '@/components/ui/AppSlider';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { overlayColors, radii, spacing } from '@/constants/theme';
import { useCapturePhoto } from '@/hooks/photos/useCapturePhoto';
import { useZonePhotos } from '@/hooks/photos/useZonePhotos';
import type { PhotoPlacement, Plant } from '@/types/api.generated';
import { placeAroundBox, WHOLE_PHOTO_BOX, type Size } from '@/utils/geometry';
import { PlacedPhoto } from './PlacedPhoto';

/** A phone camera's sensor, held upright. */
const VIEWFINDER_ASPECT_RATIO = 3 / 4;
const DEFAULT_GUIDE_OPACITY = 0.4;

interface ViewfinderProps {
  zoneId: string;
  /** Lined up with in place of the zone's previous photo. */
  plantPhoto?: Plant['latestPhoto'];
  onCaptured: (photoId: string) => void;
}

export function Viewfinder({ zoneId, plantPhoto, onCaptured }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [guideOpacity, setGuideOpacity] = useState(DEFAULT_GUIDE_OPACITY);
  const capturePhoto = useCapturePhoto(zoneId);
  const photos = useZonePhotos(zoneId).data ?? [];
  const guidePhoto = plantPhoto ?? photos.find(({ source }) => source === 'manual') ?? photos.at(0);

  function releaseShutter(): void {
    if (cameraRef.current) capturePhoto.mutate(cameraRef.current, { onSuccess: onCaptured });
  }

  return (
    <>
      <FittedFrame aspectRatio={VIEWFINDER_ASPECT_RATIO}>
        {(size) => (
          <>
            <CameraView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setCameraState('ready')}
              onMountError={() => setCameraState('failed')}
            />
            {guidePhoto && (
              <View
                testID="guide-photo"
                style={[StyleSheet.absoluteFill, styles.guide, { opacity: guideOpacity }]}
              >
                <PlacedPhoto
                  photo={guidePhoto}
                  placement={placeGuide(guidePhoto)}
                  canvas={size}
                  size="full"
                />
              </View>
            )}
          </>
        )}
      </FittedFrame>
      <Column gap="xs" style={styles.controls}>
        {cameraState === 'failed' && (
          <Banner
            tone="critical"
            message="The camera couldn't start. Close any other app that uses it and try again."
          />
        )}
        {guidePhoto && isLandscape(guidePhoto) && (
          <AppText variant="caption" color="overlay" style={styles.hint}>
            Hold your phone sideways to match your last photo.
          </AppText>
        )}
        {guidePhoto && (
          <Row>
            <AppText variant="label" color="overlay">
              Last photo
            </AppText>
            <Column fill>
              <AppSlider
                label="Visibility of the last photo"
                value={DEFAULT_GUIDE_OPACITY}
                minimumValue={0}
                maximumValue={0.9}
                onValueChange={setGuideOpacity}
              />
            </Column>
          </Row>
        )}
        <Touchable
          label="Take photo"
          disabled={cameraState !== 'ready' || capturePhoto.isPending}
          onPress={releaseShutter}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {capturePhoto.isPending && <ActivityIndicator color={overlayColors.backdrop} />}
          </View>
        </Touchable>
      </Column>
    </>
  );
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** The app stays upright, so a landscape guide is turned to match a phone held sideways. */
function placeGuide(photo: Size): PhotoPlacement {
  if (!isLandscape(photo)) return placeAroundBox(photo, WHOLE_PHOTO_BOX, VIEWFINDER_ASPECT_RATIO);
  const placement = placeAroundBox(photo, WHOLE_PHOTO_BOX, 1 / VIEWFINDER_ASPECT_RATIO);
  return { ...placement, width: placement.width / VIEWFINDER_ASPECT_RATIO, rotationDeg: 90 };
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  guide: { overflow: 'hidden', pointerEvents: 'none' },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  shutterRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: overlayColors.text,
  },
  shutter: {
    width: 58,
    height: 58,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: overlayColors.text,
  },
});
