import { useWindowDimensions } from 'react-native';
import { spacing } from '@/constants/theme';
import { fitInside, type Size } from '@/utils/geometry';

const MAX_HEIGHT_FRACTION = 0.55;

/** The largest picture that fits a padded screen and leaves its controls in view. */
export function useCanvasSize(aspectRatio: number): Size {
  const { width, height } = useWindowDimensions();
  return fitInside(aspectRatio, {
    width: width - 2 * spacing.lg,
    height: height * MAX_HEIGHT_FRACTION,
  });
}
