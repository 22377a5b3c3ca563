import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { InlineQueryView } from '@/components/common/QueryView';
import { SecondaryText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { MetricTile } from '@/components/ui/MetricTile';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useWeather } from '@/hooks/plants/usePlantHealth';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Coordinates } from '@/service/device/types';
import type { PlantDetail } from '@/types/api.generated';
import { formatRainfall, formatTemperature } from '@/utils/formatting';

export function WeatherSection({ plant }: { plant: PlantDetail }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <SectionCard title="Typical weather">
      {plant.location ? (
        <TypicalWeather location={plant.location} />
      ) : (
        <Banner
          icon="map-marker-off-outline"
          message="Frost and heat alerts need this zone's location."
          action={{
            title: 'Add location',
            onPress: () => navigation.navigate('ZoneEditor', { zoneId: plant.zoneId }),
          }}
        />
      )}
    </SectionCard>
  );
}

function TypicalWeather({ location }: { location: Coordinates }): ReactNode {
  const weatherQuery = useWeather(location);
  const units = useCurrentUser().data?.units ?? 'metric';
  return (
    <InlineQueryView query={weatherQuery}>
      {({ forecastDays }) => {
        const [today] = forecastDays;
        const weeklyRainfallMm = forecastDays.reduce((sum, day) => sum + day.rainfallMm, 0);
        return (
          <>
            <Row gap="sm">
              <MetricTile
                tone="sun"
                icon="weather-sunny"
                label="Days"
                value={formatTemperature(today.maximumC, units)}
              />
              <MetricTile
                icon="weather-night"
                label="Nights"
                value={formatTemperature(today.minimumC, units)}
              />
              <MetricTile
                tone="water"
                icon="weather-rainy"
                label="Rain a week"
                value={formatRainfall(weeklyRainfallMm, units)}
              />
            </Row>
            <SecondaryText>
              At this time of year it can range from {formatTemperature(today.lowBoundC, units)} to{' '}
              {formatTemperature(today.highBoundC, units)}. These are long-term averages, so check a
              forecast for any particular night.
            </SecondaryText>
          </>
        );
      }}
    </InlineQueryView>
  );
}
