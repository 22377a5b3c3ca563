import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactElement {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'md',
  wrap,
  style,
  ...props
}: ColumnProps & { wrap?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
