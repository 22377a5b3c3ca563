import type { ReactElement } from 'react';
import { SectionCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { LIGHT_CATEGORIES } from '@/constants/labels';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { HeatmapPlant } from '@/types/api.generated';
import { formatSunHours } from '@/utils/formatting';

export function MisplacedPlants({ plants }: { plants: HeatmapPlant[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const rows = plants.flatMap(({ id, name, sunHours, lightNeed, isInWrongLight }) =>
    isInWrongLight && lightNeed ? (
      <LinkRow
        key={id}
        icon={LIGHT_CATEGORIES[lightNeed].icon}
        title={name}
        description={`Gets ${formatSunHours(sunHours)}; prefers ${LIGHT_CATEGORIES[lightNeed].label.toLowerCase()}`}
        onPress={() => navigation.navigate('PlantDetail', { plantId: id })}
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 ? <SectionCard title="In the wrong light">{rows}</SectionCard> : null;
}
