import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface MetricTileProps {
  icon: IconName;
  label: string;
  value: string | number;
  tone?: Tone;
}

export function MetricTile({
  icon,
  label,
  value,
  tone = 'neutral',
}: MetricTileProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  const textProps = { maxFontSizeMultiplier: 1.3, style: [styles.text, { color: text }] };
  return (
    <Column
      fill
      gap="xs"
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <Icon name={icon} color={text} />
      <AppText variant={typeof value === 'number' ? 'title' : 'bodyStrong'} {...textProps}>
        {value}
      </AppText>
      <AppText variant="caption" {...textProps}>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.section,
  },
  text: { textAlign: 'center' },
});
