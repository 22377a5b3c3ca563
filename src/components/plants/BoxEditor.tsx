import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, overlayColors, radii } from '@/constants/theme';
import type { Box } from '@/types/api.generated';
import {
  createBoxFromCorners,
  findDragAnchor,
  moveBox,
  type Point,
  type Size,
} from '@/utils/geometry';

const HANDLE_SIZE = 18;
const HANDLE_OFFSET = -HANDLE_SIZE / 2 - 1;
const HANDLE_REACH = MIN_TOUCH_SIZE / 2;
const HANDLE_POSITIONS = [
  { top: HANDLE_OFFSET, left: HANDLE_OFFSET },
  { top: HANDLE_OFFSET, right: HANDLE_OFFSET },
  { bottom: HANDLE_OFFSET, left: HANDLE_OFFSET },
  { bottom: HANDLE_OFFSET, right: HANDLE_OFFSET },
];

interface DragStart {
  box: Box;
  touch: Point;
  anchor: Point | null;
}

/** Covers a photo of `size`. Drag a corner to resize, inside to move, or elsewhere to draw anew. */
export function BoxEditor({
  box,
  size: { width, height },
}: {
  box: SharedValue<Box>;
  size: Size;
}): ReactElement {
  const dragStart = useSharedValue<DragStart | null>(null);

  const drag = Gesture.Pan()
    .withTestId('box-drag')
    .minDistance(2)
    .onBegin((event) => {
      const touch = { x: event.x / width, y: event.y / height };
      const anchor = findDragAnchor(box.get(), touch, {
        x: HANDLE_REACH / width,
        y: HANDLE_REACH / height,
      });
      dragStart.set({ box: box.get(), touch, anchor });
    })
    .onUpdate((event) => {
      const start = dragStart.get();
      if (!start) return;
      const touch = { x: event.x / width, y: event.y / height };
      box.set(
        start.anchor
          ? createBoxFromCorners(start.anchor, touch)
          : moveBox(start.box, { x: touch.x - start.touch.x, y: touch.y - start.touch.y }),
      );
    });

  const frameStyle = useAnimatedStyle(() => ({
    left: box.get().x * width,
    top: box.get().y * height,
    width: box.get().width * width,
    height: box.get().height * height,
  }));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} testID="box-editor" style={StyleSheet.absoluteFill}>
        <Animated.View testID="plant-box" style={[styles.frame, frameStyle]}>
          {HANDLE_POSITIONS.map((position, index) => (
            <View key={index} style={[styles.handle, position]} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const outline = `0 0 0 1px ${overlayColors.scrim}`;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: overlayColors.selection,
    boxShadow: outline,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.selection,
    boxShadow: outline,
  },
});
