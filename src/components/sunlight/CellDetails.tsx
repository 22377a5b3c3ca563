import type { ReactElement } from 'react';
import { InlineQueryView } from '@/components/common/QueryView';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { LIGHT_CATEGORIES } from '@/constants/labels';
import { useSpeciesSuggestions } from '@/hooks/plants/useSpecies';
import type { Heatmap } from '@/types/api.generated';
import { formatSunHours } from '@/utils/formatting';

export function CellDetails({
  heatmap,
  cellIndex,
}: {
  heatmap: Heatmap;
  cellIndex: number;
}): ReactElement {
  const category = heatmap.categories[cellIndex];
  const suggestionsQuery = useSpeciesSuggestions(category);
  return (
    <SectionCard
      title={`${formatSunHours(heatmap.sunHours[cellIndex])} a day`}
      accessory={<Chip {...LIGHT_CATEGORIES[category]} />}
    >
      <AppText variant="label">What grows here</AppText>
      <InlineQueryView query={suggestionsQuery}>
        {(suggestions) => (
          <Row wrap gap="sm">
            {suggestions.map(({ id, displayName }) => (
              <Chip key={id} tone="healthy" label={displayName} />
            ))}
          </Row>
        )}
      </InlineQueryView>
    </SectionCard>
  );
}
