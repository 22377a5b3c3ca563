import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Layout';
import { spacing, type Tone } from '@/constants/theme';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={96} />
      <Column gap="sm">
        <AppText variant="heading" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  text: { textAlign: 'center' },
});
