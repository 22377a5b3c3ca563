import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { ALERT_REASONS } from '@/constants/labels';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useCloseAlert } from '@/hooks/alerts/useAlerts';
import type { Alert } from '@/types/api.generated';
import { formatShortDate } from '@/utils/dates';

interface AlertCardProps {
  alert: Alert;
  /** Omitted on the plant's own screen. */
  onOpenPlant?: () => void;
}

export function AlertCard({ alert, onOpenPlant }: AlertCardProps): ReactElement {
  const { id, plantName, zoneName, severity, message } = alert;
  const { tones } = useTheme();
  const closeAlert = useCloseAlert();
  const { label, icon } = ALERT_REASONS[alert.reason];
  const date = formatShortDate(new Date(alert.createdAt));

  const content = (
    <Row style={styles.content}>
      <IconBadge icon={icon} tone={severity} />
      <Column fill gap="xs">
        <AppText variant="bodyStrong">
          {onOpenPlant ? `${plantName}: ${label.toLowerCase()}` : label}
        </AppText>
        <SecondaryText variant="caption">
          {onOpenPlant ? `${zoneName} · ${date}` : date}
        </SecondaryText>
        <AppText variant="metadata">{message}</AppText>
      </Column>
    </Row>
  );

  return (
    <Card style={[styles.card, { borderLeftColor: tones[severity].accent }]}>
      {onOpenPlant ? (
        <Touchable label={`${plantName}: ${label}. ${message}`} onPress={onOpenPlant}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      <Row wrap gap="sm" style={styles.actions}>
        <Button
          isCompact
          variant="plain"
          title="Dismiss"
          isDisabled={closeAlert.isPending}
          onPress={() => closeAlert.mutate({ id, state: 'dismissed' })}
        />
        <Button
          isCompact
          variant="secondary"
          icon="check"
          title="Resolve"
          isDisabled={closeAlert.isPending}
          onPress={() => closeAlert.mutate({ id, state: 'resolved' })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 4, borderRadius: radii.section },
  content: { alignItems: 'flex-start' },
  actions: { justifyContent: 'flex-end' },
});
