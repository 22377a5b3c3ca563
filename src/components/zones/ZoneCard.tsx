import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { ZONE_TYPES } from '@/constants/labels';
import { overlayColors, radii, softShadow, spacing } from '@/constants/theme';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Zone } from '@/types/api.generated';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatting';
import { ZoneCover } from './ZoneCover';

export function ZoneCard({ zone }: { zone: Zone }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const plantsText = formatCount(zone.plantCount, 'plant');
  const alertsText = formatCount(zone.openAlertCount, 'alert');
  const photoText = zone.latestPhotoDate
    ? `Last photo ${formatDate(zone.latestPhotoDate)}`
    : 'No photos yet';
  return (
    <Touchable
      label={[zone.name, plantsText, alertsText, photoText].join(', ')}
      onPress={() => navigation.navigate('ZoneDetail', { zoneId: zone.id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        <ZoneCover zone={zone} />
        <Chip {...ZONE_TYPES[zone.type]} tone="overlay" />
        {zone.openAlertCount > 0 && (
          <Chip icon="bell" label={alertsText} tone="overlay" style={styles.alertCount} />
        )}
      </View>
      <Column gap="sm" style={styles.details}>
        <AppText variant="heading">{zone.name}</AppText>
        <Row wrap>
          <Metadata icon="sprout-outline" text={plantsText} />
          <Metadata icon="camera-outline" text={photoText} />
        </Row>
      </Column>
    </Touchable>
  );
}

function Metadata({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} />
      <SecondaryText>{text}</SecondaryText>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: softShadow,
  },
  cover: {
    height: 150,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  alertCount: { backgroundColor: overlayColors.alert },
  details: { padding: spacing.lg },
}));
