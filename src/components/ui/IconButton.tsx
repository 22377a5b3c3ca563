import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { overlayColors, radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** A translucent circle, for use over a photo. */
  isOverlay?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOverlay,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isOverlay && styles.overlay]}
    >
      <Icon name={icon} size={24} color={isOverlay ? overlayColors.text : colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  overlay: { backgroundColor: overlayColors.scrim },
});
