import type { ReactElement } from 'react';
import { QueryView } from '@/components/common/QueryView';
import { ZoneForm } from '@/components/zones/ZoneForm';
import { useZones } from '@/hooks/zones/useZones';
import type { ScreenProps } from '@/navigation/types';

export function ZoneEditorScreen({ route }: ScreenProps<'ZoneEditor'>): ReactElement {
  const zonesQuery = useZones();
  return (
    <QueryView query={zonesQuery}>
      {(zones) => <ZoneForm zone={zones.find(({ id }) => id === route.params.zoneId)} />}
    </QueryView>
  );
}
