import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

export interface ButtonProps {
  title: string;
  onPress: () => void;
  /** For screen readers, where `title` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of its row. */
  fill?: boolean;
}

export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  fill,
  onPress,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = getVariantColors(useTheme())[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        fill && styles.fill,
        { backgroundColor },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} style={[styles.title, { color }]}>
        {title}
      </AppText>
    </Touchable>
  );
}

function getVariantColors({
  colors,
  tones,
}: Theme): Record<ButtonVariant, { backgroundColor: string; color: string }> {
  return {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    secondary: { backgroundColor: colors.primaryTint, color: tones.healthy.text },
    plain: { backgroundColor: 'transparent', color: colors.primary },
    destructive: { backgroundColor: tones.critical.tint, color: tones.critical.text },
  };
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.xl },
  compact: { paddingHorizontal: spacing.lg },
  fill: { flexGrow: 1 },
  title: { flexShrink: 1, textAlign: 'center' },
});
