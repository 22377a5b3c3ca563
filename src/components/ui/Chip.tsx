import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { overlayColors, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface ChipProps {
  label: string;
  tone?: Tone | 'overlay';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, tone = 'neutral', icon, style }: ChipProps): ReactElement {
  const { tones } = useTheme();
  const { tint, text } =
    tone === 'overlay' ? { tint: overlayColors.scrim, text: overlayColors.text } : tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.4}
        style={[styles.label, { color: text }]}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
