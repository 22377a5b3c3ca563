import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii } from '@/constants/theme';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { Size } from '@/utils/geometry';

/** A centred frame that clips the pictures inside it. */
export function PhotoCanvas({ size, style, ...props }: ViewProps & { size: Size }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.canvas, size, style]} {...props} />;
}

const useStyles = createStylesHook(({ tones }) => ({
  canvas: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.section,
    backgroundColor: tones.neutral.tint,
  },
}));
