import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, type Tone } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  label: string;
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'healthy' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme().tones[tone];
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: radii.pill },
}));
