import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'healthy', size = 40 }: IconBadgeProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={size * 0.55} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
