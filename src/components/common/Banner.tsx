import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { fonts, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export interface BannerAction {
  title: string;
  onPress: () => void;
}

interface BannerProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: BannerAction;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  children,
}: BannerProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <Column gap="sm" role="alert" style={[styles.banner, { backgroundColor: tint }]}>
      <Row gap="sm">
        <Icon name={icon} color={text} />
        <Column fill>
          <AppText variant="metadata" style={{ color: text }}>
            {message}
          </AppText>
        </Column>
        {action && (
          <Touchable label={action.title} onPress={action.onPress} style={styles.action}>
            <AppText
              variant="label"
              maxFontSizeMultiplier={1.3}
              style={[styles.actionTitle, { color: text }]}
            >
              {action.title}
            </AppText>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.section },
  action: { alignItems: 'center', marginVertical: -spacing.sm },
  actionTitle: { fontFamily: fonts.bold, textDecorationLine: 'underline' },
});
