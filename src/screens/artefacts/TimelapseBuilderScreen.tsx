import { useState, type ReactElement } from 'react';
import { FramePreview } from '@/components/artefacts/FramePreview';
import { TimelapseOptions, type TimelapseSettings } from '@/components/artefacts/TimelapseOptions';
import { Banner } from '@/components/common/Banner';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FilterPills } from '@/components/ui/PillSelector';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useExportTimelapse, useTimelapseFrames } from '@/hooks/artefacts/useTimelapse';
import { useListedPlants } from '@/hooks/plants/useListedPlants';
import type { ScreenProps } from '@/navigation/types';
import { formatCount, formatPercent, formatSeconds } from '@/utils/formatting';

const MIN_FRAME_COUNT = 2;
const DEFAULT_SETTINGS: TimelapseSettings = {
  fps: 5,
  excludeDarkFrames: true,
  stabilize: true,
  showDate: false,
};

export function TimelapseBuilderScreen({
  navigation,
  route,
}: ScreenProps<'TimelapseBuilder'>): ReactElement {
  const { zoneId, plantId } = route.params;
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const { fps, showDate, ...frameFilter } = settings;
  const framesQuery = useTimelapseFrames({ zoneId, plantId, ...frameFilter });
  const plants = (useListedPlants(zoneId).data ?? []).filter(
    ({ id, plant }) => id === plantId || plant?.latestPhoto,
  );
  const { mutation: exportVideo, progress } = useExportTimelapse();
  const hasEnoughFrames = (framesQuery.data?.items.length ?? 0) >= MIN_FRAME_COUNT;

  function startExport(): void {
    exportVideo.mutate(
      { zoneId, plantId, ...settings },
      { onSuccess: (artefact) => navigation.replace('ArtefactDetail', { artefact }) },
    );
  }

  const footer = (
    <>
      {!hasEnoughFrames && (
        <Banner message="A timelapse needs at least 2 photos. Add more, or widen the dates." />
      )}
      {exportVideo.isPending && <ProgressBar label="Export progress" fraction={progress} />}
      <Button
        icon="movie-open-outline"
        title={
          exportVideo.isPending ? `Making your video… ${formatPercent(progress)}` : 'Export video'
        }
        isDisabled={!hasEnoughFrames}
        isLoading={exportVideo.isPending}
        onPress={startExport}
      />
    </>
  );

  return (
    <QueryView query={framesQuery} skeletonHeight={240}>
      {(frames) => (
        <ScrollScreen footer={footer}>
          {plants.length > 0 && (
            <FilterPills
              label="Subject"
              allLabel="Whole zone"
              records={plants}
              selectedId={plantId}
              onChange={(id) => navigation.setParams({ plantId: id })}
            />
          )}
          {frames.items.length > 0 && (
            <FramePreview frames={frames} fps={fps} showDate={showDate} />
          )}
          <SecondaryText>
            {formatCount(frames.items.length, 'photo')} · {formatSeconds(frames.items.length / fps)}
          </SecondaryText>
          <SyncStatus />
          <TimelapseOptions
            frames={frames}
            settings={settings}
            onChange={(changes) => setSettings((current) => ({ ...current, ...changes }))}
          />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
