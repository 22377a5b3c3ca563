import type { ReactElement } from 'react';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { MetricTile } from '@/components/ui/MetricTile';
import { LIGHT_CATEGORIES, WATER_NEEDS } from '@/constants/labels';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Plant } from '@/types/api.generated';
import { getPlantName } from '@/utils/formatting';
import { presentCondition } from './PlantChips';

export function PlantOverview({ plant }: { plant: Plant }): ReactElement {
  const navigation = useAppNavigation();
  const { id, zoneId, latestPhoto, lightNeed, waterNeed, frostHardy } = plant;
  const hardiness = frostHardy ? 'Hardy' : 'Tender';
  return (
    <Card>
      <Row>
        <Column fill>
          <AppText variant="title" role="heading">
            {getPlantName(plant)}
          </AppText>
          {plant.nickname && <SecondaryText>{plant.commonName}</SecondaryText>}
          {plant.scientificName && (
            <SecondaryText variant="scientific">{plant.scientificName}</SecondaryText>
          )}
        </Column>
        <IconButton
          icon="pencil-outline"
          label="Edit plant"
          onPress={() => navigation.navigate('PlantEditor', { plantId: id })}
        />
      </Row>
      <Row wrap gap="sm">
        <Chip {...presentCondition(plant)} />
        <Chip icon="map-marker-outline" label={plant.zoneName} />
      </Row>
      {plant.notes && <AppText>{plant.notes}</AppText>}
      <Row gap="sm">
        <MetricTile
          tone="sun"
          icon="white-balance-sunny"
          label="Light"
          value={lightNeed ? LIGHT_CATEGORIES[lightNeed].label : 'Unknown'}
        />
        <MetricTile
          tone="water"
          icon="water-outline"
          label="Water"
          value={waterNeed ? WATER_NEEDS[waterNeed].label : 'Unknown'}
        />
        <MetricTile
          icon="snowflake"
          label="Frost"
          value={frostHardy === null ? 'Unknown' : hardiness}
        />
      </Row>
      <Row wrap gap="sm">
        <Button
          fill
          isCompact
          icon="camera-plus-outline"
          title="New photo"
          onPress={() => navigation.navigate('Capture', { zoneId, plant: { id, latestPhoto } })}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          icon="motion-play-outline"
          title="Timelapse"
          onPress={() => navigation.navigate('TimelapseBuilder', { zoneId, plantId: id })}
        />
      </Row>
    </Card>
  );
}
