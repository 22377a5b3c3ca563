import type { PropsWithChildren, ReactElement } from 'react';
import { spacing } from '@/constants/theme';
import { createStylesHook } from '@/contexts/ThemeContext';
import { Column } from './Layout';

export function Timeline({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.timeline}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  timeline: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.primary },
}));
