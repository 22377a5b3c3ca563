import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { PillSelector, type PillOption } from '@/components/ui/PillSelector';
import { useHeatmaps } from '@/hooks/zones/useHeatmaps';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Season } from '@/types/api.generated';
import { SeasonHeatmap } from './SeasonHeatmap';

const SEASON_OPTIONS: PillOption<Season>[] = [
  { value: 'spring', label: 'Spring' },
  { value: 'summer', label: 'Summer' },
  { value: 'autumn', label: 'Autumn' },
  { value: 'winter', label: 'Winter' },
];

export function SunlightTab({ zoneId }: { zoneId: string }): ReactElement {
  const navigation = useAppNavigation();
  const heatmapsQuery = useHeatmaps(zoneId);
  const [selectedSeason, setSelectedSeason] = useState<Season>();
  return (
    <QueryView query={heatmapsQuery} skeletonHeight={240}>
      {({ items, latestSeason, hasLocation, isProcessing }) => {
        const season = selectedSeason ?? latestSeason;
        const heatmap = items.find((item) => item.season === season);
        return (
          <ScrollScreen>
            {season && items.length > 0 && (
              <PillSelector
                label="Season"
                options={SEASON_OPTIONS}
                value={season}
                onChange={setSelectedSeason}
              />
            )}
            {isProcessing && (
              <Banner
                tone="neutral"
                icon="progress-clock"
                message="Measuring the light in your latest photos…"
              />
            )}
            {heatmap ? (
              <SeasonHeatmap heatmap={heatmap}>
                {!hasLocation && (
                  <Banner
                    icon="map-marker-off-outline"
                    message="This zone has no location, so a 12-hour day is assumed."
                    action={{
                      title: 'Add location',
                      onPress: () => navigation.navigate('ZoneEditor', { zoneId }),
                    }}
                  />
                )}
              </SeasonHeatmap>
            ) : (
              <EmptyState
                icon="white-balance-sunny"
                tone="sun"
                title="Needs at least 3 camera days or 5 manual photos at different times"
                message="On a sunny day, photograph this zone from the same spot every couple of hours."
              >
                <Button
                  title="Take a photo"
                  icon="camera-outline"
                  onPress={() => navigation.navigate('Capture', { zoneId })}
                />
              </EmptyState>
            )}
          </ScrollScreen>
        );
      }}
    </QueryView>
  );
}
