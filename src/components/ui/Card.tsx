import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, softShadow, spacing } from '@/constants/theme';
import { createStylesHook } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

interface SectionCardProps extends PropsWithChildren {
  title: string;
  accessory?: ReactNode;
}

export function SectionCard({ title, accessory, children }: SectionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.section}>
      <Row>
        <Column fill>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </Column>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: softShadow,
  },
  section: { borderRadius: radii.section },
}));
