import type { ReactElement } from 'react';
import { AppSlider } from '@/components/ui/AppSlider';
import { Card } from '@/components/ui/Card';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import type { TimelapseFrames } from '@/types/api.generated';
import { formatIsoDate, toWallClock } from '@/utils/dates';
import { formatCount } from '@/utils/formatting';

const MIN_FPS = 2;
const MAX_FPS = 15;

export interface TimelapseSettings {
  fromDate?: string;
  toDate?: string;
  fps: number;
  excludeDarkFrames: boolean;
  stabilize: boolean;
  showDate: boolean;
}

interface TimelapseOptionsProps {
  frames: TimelapseFrames;
  settings: TimelapseSettings;
  onChange: (changes: Partial<TimelapseSettings>) => void;
}

export function TimelapseOptions({
  frames,
  settings,
  onChange,
}: TimelapseOptionsProps): ReactElement {
  const { fps } = settings;
  const fromDate = toWallClock(settings.fromDate ?? frames.firstPhotoDate ?? new Date());
  const toDate = toWallClock(settings.toDate ?? frames.lastPhotoDate ?? new Date());
  return (
    <>
      <Card>
        <Column>
          <ListRow title="Speed" description={`${fps} photos a second`}>
            <IconButton
              icon="minus-circle-outline"
              label="Slower"
              isDisabled={fps === MIN_FPS}
              onPress={() => onChange({ fps: fps - 1 })}
            />
            <IconButton
              icon="plus-circle-outline"
              label="Faster"
              isDisabled={fps === MAX_FPS}
              onPress={() => onChange({ fps: fps + 1 })}
            />
          </ListRow>
          <AppSlider
            label="Photos a second"
            value={fps}
            minimumValue={MIN_FPS}
            maximumValue={MAX_FPS}
            step={1}
            onValueChange={(value) => onChange({ fps: value })}
          />
        </Column>
        <DateTimeRow
          label="From"
          mode="date"
          value={fromDate}
          maximumDate={toDate}
          onChange={(date) => onChange({ fromDate: formatIsoDate(date) })}
        />
        <DateTimeRow
          label="To"
          mode="date"
          value={toDate}
          minimumDate={fromDate}
          onChange={(date) => onChange({ toDate: formatIsoDate(date) })}
        />
      </Card>
      <Card>
        <SwitchRow
          title="Steady the picture"
          description="Lines photos up and evens out flicker"
          value={settings.stabilize}
          onChange={(stabilize) => onChange({ stabilize })}
        />
        <SwitchRow
          title="Exclude dark frames"
          description={`${formatCount(frames.darkFrameCount, 'dark photo')} in these dates`}
          value={settings.excludeDarkFrames}
          onChange={(excludeDarkFrames) => onChange({ excludeDarkFrames })}
        />
        <SwitchRow
          title="Show the date"
          value={settings.showDate}
          onChange={(showDate) => onChange({ showDate })}
        />
      </Card>
    </>
  );
}
