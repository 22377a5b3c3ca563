import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { SecondaryText } from '@/components/ui/AppText';
import type { Heatmap, RoughEstimateReason } from '@/types/api.generated';
import { CellDetails } from './CellDetails';
import { HeatmapGrid, HeatmapLegend } from './HeatmapGrid';
import { HourCoverage } from './HourCoverage';
import { MisplacedPlants } from './MisplacedPlants';

const ROUGH_ESTIMATE_REASONS: Record<RoughEstimateReason, string> = {
  mixed_viewpoints: 'the photos were taken from different spots',
  outside_daylight:
    "too few photos were taken in daylight. Check their times and the zone's location",
  one_time_of_day: 'this map has seen only one time of day',
  no_shadows: 'no moving shadows were seen. Try a sunny day',
  few_samples: 'this season has only a few photos',
};

/** `children` are notices about the map, shown under it. */
export function SeasonHeatmap({
  heatmap,
  children,
}: PropsWithChildren<{ heatmap: Heatmap }>): ReactElement {
  const [cellIndex, setCellIndex] = useState<number | null>(null);
  return (
    <>
      <HeatmapGrid heatmap={heatmap} selectedIndex={cellIndex} onSelect={setCellIndex} />
      <HeatmapLegend />
      {cellIndex === null ? (
        <SecondaryText>Tap a square to see its sun and what grows there.</SecondaryText>
      ) : (
        <CellDetails heatmap={heatmap} cellIndex={cellIndex} />
      )}
      {heatmap.roughEstimateReason && (
        <Banner
          message={`Rough estimate: ${ROUGH_ESTIMATE_REASONS[heatmap.roughEstimateReason]}.`}
        />
      )}
      {children}
      <MisplacedPlants plants={heatmap.plants} />
      <HourCoverage heatmap={heatmap} />
    </>
  );
}
