import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { PhotoCanvas } from '@/components/photos/PhotoCanvas';
import { PlacedPhoto } from '@/components/photos/PlacedPhoto';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE, overlayColors, radii, softShadow, spacing } from '@/constants/theme';
import type { Photo, PhotoPlacement } from '@/types/api.generated';
import { formatDate } from '@/utils/dates';
import { clampValue, type Size } from '@/utils/geometry';

const ACCESSIBILITY_STEP = 0.1;
/** Vertical drags are left to the scroll view. */
const DRAG_THRESHOLD = 4;

export type ComparedPhoto = Pick<Photo, 'id' | 'takenAt' | 'width' | 'height'>;

interface Side {
  photo: ComparedPhoto;
  placement: PhotoPlacement;
}

interface SplitViewProps {
  before: Side;
  after: Side;
  canvas: Size;
  /** The picture without its handle, for saving. */
  pictureRef: Ref<View>;
}

export function SplitView({ before, after, canvas, pictureRef }: SplitViewProps): ReactElement {
  const { width } = canvas;
  const split = useSharedValue(0.5);
  const drag = Gesture.Pan()
    .withTestId('split-drag')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => split.set(clampValue(event.x / width, 0, 1)));
  const beforeStyle = useAnimatedStyle(() => ({ width: split.get() * width }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: split.get() * width }],
  }));

  return (
    <PhotoCanvas size={canvas}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label="Before and after divider"
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            split.set(clampValue(split.get() + direction * ACCESSIBILITY_STEP, 0, 1));
          }}
          style={styles.stage}
        >
          <View ref={pictureRef} collapsable={false} style={[canvas, styles.picture]}>
            <PlacedPhoto {...after} canvas={canvas} size="full" />
            <Chip tone="overlay" label={formatDate(after.photo.takenAt)} style={styles.afterDate} />
            <Animated.View testID="before-photo" style={[styles.before, beforeStyle]}>
              <View style={canvas}>
                <PlacedPhoto {...before} canvas={canvas} size="full" />
                <Chip
                  tone="overlay"
                  label={formatDate(before.photo.takenAt)}
                  style={styles.beforeDate}
                />
              </View>
            </Animated.View>
            <Animated.View style={[styles.divider, handleStyle]} />
          </View>
          <Animated.View style={[styles.handle, handleStyle]}>
            <Icon name="arrow-left-right" color={overlayColors.backdrop} />
          </Animated.View>
        </View>
      </GestureDetector>
    </PhotoCanvas>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center' },
  picture: { overflow: 'hidden' },
  before: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: overlayColors.text,
  },
  beforeDate: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  afterDate: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
  handle: {
    position: 'absolute',
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: overlayColors.text,
    boxShadow: softShadow,
  },
});
