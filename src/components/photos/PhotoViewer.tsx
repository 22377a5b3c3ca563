import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  type FlingGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { overlayColors, radii, spacing } from '@/constants/theme';
import type { DetailedPhoto } from '@/hooks/photos/usePhoto';
import { useZonePhotos } from '@/hooks/photos/useZonePhotos';
import type { Box } from '@/types/api.generated';
import { fitInside, getAspectRatio } from '@/utils/geometry';
import { MediaImage } from './MediaImage';

const MAX_HEIGHT_FRACTION = 0.58;

interface PhotoViewerProps {
  photo: DetailedPhoto;
  onChangePhoto: (photoId: string) => void;
}

/** Pinch to look closer; swipe, or use the arrows, for the zone's other photos. */
export function PhotoViewer({ photo, onChangePhoto }: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const size = fitInside(getAspectRatio(photo), { width, height: height * MAX_HEIGHT_FRACTION });
  const { earlierId, laterId } = useAdjacentPhotoIds(photo);
  const scale = useSharedValue(1);
  const focus = useSharedValue([0, 0]);

  const pinch = Gesture.Pinch()
    .onUpdate((event) => {
      scale.set(Math.max(1, event.scale));
      focus.set([event.focalX - (width - size.width) / 2, event.focalY]);
    })
    .onFinalize(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: [...focus.get(), 0],
    transform: [{ scale: scale.get() }],
  }));

  function createSwipe(direction: number, photoId: string | undefined): FlingGesture {
    return Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => photoId && onChangePhoto(photoId));
  }

  return (
    <View style={styles.viewer}>
      <GestureDetector
        gesture={Gesture.Race(
          pinch,
          createSwipe(Directions.RIGHT, earlierId),
          createSwipe(Directions.LEFT, laterId),
        )}
      >
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={[size, zoomStyle]}>
            <MediaImage
              id={photo.id}
              size="full"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
            {photo.plants.map(({ id, box }) => (
              <View key={id} style={[styles.tag, toPercentFrame(box)]} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.earlierButton}>
        {earlierId && (
          <IconButton
            isOverlay
            icon="chevron-left"
            label="Earlier photo"
            onPress={() => onChangePhoto(earlierId)}
          />
        )}
      </View>
      <View style={styles.laterButton}>
        {laterId && (
          <IconButton
            isOverlay
            icon="chevron-right"
            label="Later photo"
            onPress={() => onChangePhoto(laterId)}
          />
        )}
      </View>
    </View>
  );
}

function useAdjacentPhotoIds({ id, zoneId }: DetailedPhoto): {
  earlierId?: string;
  laterId?: string;
} {
  const newestFirstIds = (useZonePhotos(zoneId).data ?? []).map((photo) => photo.id);
  const index = newestFirstIds.indexOf(id);
  return index === -1
    ? {}
    : { earlierId: newestFirstIds[index + 1], laterId: newestFirstIds[index - 1] };
}

function toPercentFrame({ x, y, width, height }: Box): ViewStyle {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

const styles = StyleSheet.create({
  viewer: { justifyContent: 'center', overflow: 'hidden', backgroundColor: overlayColors.backdrop },
  stage: { alignItems: 'center' },
  tag: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: radii.input,
    borderColor: overlayColors.text,
  },
  earlierButton: { position: 'absolute', left: spacing.sm },
  laterButton: { position: 'absolute', right: spacing.sm },
});
