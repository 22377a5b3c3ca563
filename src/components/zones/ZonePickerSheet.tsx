import type { ReactElement } from 'react';
import { InlineQueryView } from '@/components/common/QueryView';
import { SecondaryText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { LinkRow } from '@/components/ui/ListRow';
import { ZONE_TYPES } from '@/constants/labels';
import { useZones } from '@/hooks/zones/useZones';

interface ZonePickerSheetProps {
  onSelect: (zoneId: string) => void;
  onClose: () => void;
}

export function ZonePickerSheet({ onSelect, onClose }: ZonePickerSheetProps): ReactElement {
  const zonesQuery = useZones();

  function selectZone(zoneId: string): void {
    onClose();
    onSelect(zoneId);
  }

  return (
    <BottomSheet title="Choose a zone" onClose={onClose}>
      <InlineQueryView query={zonesQuery}>
        {(zones) =>
          zones.map(({ id, name, type }) => (
            <LinkRow
              key={id}
              icon={ZONE_TYPES[type].icon}
              title={name}
              onPress={() => selectZone(id)}
            />
          ))
        }
      </InlineQueryView>
      {zonesQuery.data?.length === 0 && (
        <SecondaryText>Create a zone first, from the Zones tab.</SecondaryText>
      )}
    </BottomSheet>
  );
}
