import type { ReactElement } from 'react';
import { radii, spacing } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={28} color={colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.3)',
  },
}));
