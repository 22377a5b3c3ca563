import type { ReactElement } from 'react';
import { InlineQueryView } from '@/components/common/QueryView';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useScores } from '@/hooks/plants/usePlantHealth';
import type { HealthScore, Plant } from '@/types/api.generated';
import { formatDate } from '@/utils/dates';
import { FactorBreakdown } from './FactorBreakdown';
import { ScoreChart } from './ScoreChart';

export function HealthSection({ plant }: { plant: Plant }): ReactElement {
  const scoresQuery = useScores(plant.id);
  return (
    <SectionCard title="Health">
      <InlineQueryView query={scoresQuery} skeletonHeight={200}>
        {(scores) =>
          scores.length === 0 ? (
            <SecondaryText>
              No score yet. A close, daylight photo of its leaves gives the first one.
            </SecondaryText>
          ) : (
            <>
              <Row>
                <AppText variant="display">{scores[0].score}</AppText>
                <Column fill>
                  <SecondaryText>out of 100 on {formatDate(scores[0].takenAt)}</SecondaryText>
                  <SecondaryText>{describeTrend(scores)}</SecondaryText>
                </Column>
              </Row>
              <ScoreChart scores={scores} />
              <FactorBreakdown score={scores[0]} />
            </>
          )
        }
      </InlineQueryView>
    </SectionCard>
  );
}

function describeTrend(newestFirst: HealthScore[]): string {
  if (newestFirst.length === 1) return 'Add another photo to see a trend';
  const change = newestFirst[0].score - newestFirst[1].score;
  if (change === 0) return 'Same as the photo before';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} from the photo before`;
}
