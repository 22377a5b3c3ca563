import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '@/components/common/LightStatusBar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ZONE_TYPES } from '@/constants/labels';
import { brandGradient, overlayColors, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Zone } from '@/types/api.generated';
import { formatCount } from '@/utils/formatting';
import { ZoneCover } from './ZoneCover';

const MAX_HEIGHT = 220;
const WINDOW_HEIGHT_FRACTION = 0.21;
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** `zone` is undefined while it loads; the back button is available throughout. */
export function ZoneHeader({ zone }: { zone: Zone | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const minHeight = Math.min(
    MAX_HEIGHT,
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION + top,
  );
  const { scrim, lightScrim, denseScrim } = overlayColors;
  return (
    <View style={[styles.header, { minHeight, paddingTop: top + spacing.sm }]}>
      <LightStatusBar />
      {zone && <ZoneCover zone={zone} />}
      <LinearGradient
        colors={[scrim, lightScrim, denseScrim]}
        locations={[0, 0.3, 0.9]}
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.buttons}>
        <IconButton isOverlay icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        {zone && (
          <IconButton
            isOverlay
            icon="pencil-outline"
            label="Edit zone"
            onPress={() => navigation.navigate('ZoneEditor', { zoneId: zone.id })}
          />
        )}
      </Row>
      {zone && (
        <View>
          <AppText
            variant="title"
            color="overlay"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {zone.name}
          </AppText>
          <AppText variant="label" color="overlay" maxFontSizeMultiplier={1.3}>
            {describeZone(zone)}
          </AppText>
        </View>
      )}
    </View>
  );
}

function describeZone({ type, plantCount, facingDeg }: Zone): string {
  const facts = [ZONE_TYPES[type].label, formatCount(plantCount, 'plant')];
  if (facingDeg !== null) facts.push(`Faces ${COMPASS_POINTS[Math.round(facingDeg / 45) % 8]}`);
  return facts.join(' · ');
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: brandGradient[0],
  },
  buttons: { justifyContent: 'space-between' },
});
