import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/NetworkContext';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const { tones } = useTheme();
  if (useIsOnline()) return null;
  return (
    <Row gap="sm" role="alert" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color={tones.warning.text} />
      <AppText variant="caption" style={styles.text}>
        You’re offline. You can still take photos.
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  banner: { justifyContent: 'center', padding: spacing.sm, backgroundColor: tones.warning.tint },
  text: { flexShrink: 1, color: tones.warning.text },
}));
