import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

type AppSliderProps = Pick<
  SliderProps,
  'value' | 'minimumValue' | 'maximumValue' | 'step' | 'onValueChange'
> & { label: string };

export function AppSlider({ label, ...props }: AppSliderProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={tones.neutral.accent}
      thumbTintColor={colors.primary}
      tapToSeek
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
