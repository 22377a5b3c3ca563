import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitInside, type Size } from '@/utils/geometry';

interface FittedFrameProps {
  aspectRatio: number;
  children: (size: Size) => ReactNode;
}

/** The largest centred frame of this shape that fits the space left by its siblings. */
export function FittedFrame({ aspectRatio, children }: FittedFrameProps): ReactElement {
  const [bounds, setBounds] = useState<Size>({ width: 1, height: 1 });
  const size = fitInside(aspectRatio, bounds);
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <View style={[styles.frame, size]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute' },
});
