import { useState, type ReactElement } from 'react';
import { LinkRow } from '@/components/ui/ListRow';
import { useZones } from '@/hooks/zones/useZones';
import { ZonePickerSheet } from './ZonePickerSheet';

interface ZonePickerRowProps {
  zoneId: string | null;
  onChange: (zoneId: string) => void;
}

export function ZonePickerRow({ zoneId, onChange }: ZonePickerRowProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const zoneName = useZones().data?.find(({ id }) => id === zoneId)?.name;
  return (
    <>
      <LinkRow
        icon="map-marker-outline"
        title="Zone"
        description={zoneName ?? 'Choose a zone'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <ZonePickerSheet onSelect={onChange} onClose={() => setIsPicking(false)} />}
    </>
  );
}
