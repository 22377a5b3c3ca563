import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Column } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import { createStylesHook } from '@/contexts/ThemeContext';

/** Leaves room for a field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 72;

interface ScrollScreenProps extends PropsWithChildren {
  /** Scrolls with the content, from edge to edge. */
  header?: ReactNode;
  /** Stays at the bottom; holds the main action. */
  footer?: ReactNode;
}

export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Column fill>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {header}
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Column>
  );
}

export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
