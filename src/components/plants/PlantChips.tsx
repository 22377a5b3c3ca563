import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { PLANT_STATUSES, SCORE_BANDS, type Presentation } from '@/constants/labels';
import type { Plant, ScoreSummary } from '@/types/api.generated';
import { formatCount } from '@/utils/formatting';

export function presentScore({ score, band }: ScoreSummary): Presentation {
  return { ...SCORE_BANDS[band], label: `${score} · ${SCORE_BANDS[band].label}` };
}

export function presentCondition({ status, latestScore }: Plant): Presentation {
  if (status !== 'active') return PLANT_STATUSES[status];
  return latestScore ? presentScore(latestScore) : { label: 'No score yet', icon: 'heart-outline' };
}

export function PlantChips({ plant }: { plant: Plant }): ReactElement {
  return (
    <Row wrap gap="sm">
      <Chip {...presentCondition(plant)} />
      {plant.openAlertCount > 0 && (
        <Chip
          tone="critical"
          icon="bell-outline"
          label={formatCount(plant.openAlertCount, 'alert')}
        />
      )}
    </Row>
  );
}
