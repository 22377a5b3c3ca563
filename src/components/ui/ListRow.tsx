import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch } from 'react-native';
import { MIN_TOUCH_SIZE, overlayColors } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText, SecondaryText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  isDestructive,
  children,
}: ListRowProps & { children?: ReactNode }): ReactElement {
  return (
    <Row style={styles.row}>
      {icon && <IconBadge icon={icon} tone={isDestructive ? 'critical' : 'healthy'} />}
      <Column fill>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {description !== undefined && <SecondaryText>{description}</SecondaryText>}
      </Column>
      {children}
    </Row>
  );
}

interface LinkRowProps extends ListRowProps {
  isLoading?: boolean;
  onPress: () => void;
}

export function LinkRow({ isLoading, onPress, ...props }: LinkRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={props.title}
      accessibilityHint={props.description}
      disabled={isLoading}
      onPress={onPress}
    >
      <ListRow {...props}>
        {isLoading ? <ActivityIndicator color={colors.primary} /> : <Icon name="chevron-right" />}
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends ListRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <ListRow {...props}>
      <Switch
        aria-label={props.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: tones.neutral.accent }}
        thumbColor={overlayColors.text}
        style={styles.switch}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  switch: { alignSelf: 'center' },
});
