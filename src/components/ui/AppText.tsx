import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { overlayColors, typography, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName | 'overlay';
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textColor = color === 'overlay' ? overlayColors.text : colors[color];
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: textColor }, style]}
      {...props}
    />
  );
}

export function SecondaryText(props: AppTextProps): ReactElement {
  return <AppText variant="metadata" color="textSecondary" {...props} />;
}
