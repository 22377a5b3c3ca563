import { parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ZonePickerRow } from '@/components/zones/ZonePickerRow';
import { useSaveCameraLink } from '@/hooks/camera/useCamera';
import type { CameraLink } from '@/types/api.generated';
import { formatTime } from '@/utils/dates';

const DEFAULT_CAPTURE_TIME = '12:00';

interface LinkSettingsFormProps {
  deviceId: string;
  deviceName: string;
  link?: CameraLink;
  defaultZoneId?: string;
}

export function LinkSettingsForm({
  deviceId,
  deviceName,
  link,
  defaultZoneId,
}: LinkSettingsFormProps): ReactElement {
  const [zoneId, setZoneId] = useState(link?.zoneId ?? defaultZoneId ?? null);
  const [captureTime, setCaptureTime] = useState(link?.captureTime ?? DEFAULT_CAPTURE_TIME);
  const saveLink = useSaveCameraLink(link?.id);
  const title = link ? 'Save changes' : 'Start daily photos';
  return (
    <>
      <ZonePickerRow zoneId={zoneId} onChange={setZoneId} />
      <DateTimeRow
        label="Daily photo at"
        mode="time"
        value={parse(captureTime, 'HH:mm', new Date())}
        onChange={(time) => setCaptureTime(formatTime(time))}
      />
      {(link?.zoneId !== zoneId || link.captureTime !== captureTime) && (
        <Button
          isCompact
          title={title}
          label={`${title}: ${deviceName}`}
          isDisabled={zoneId === null}
          isLoading={saveLink.isPending}
          onPress={() => saveLink.mutate({ deviceId, zoneId, captureTime })}
        />
      )}
    </>
  );
}
