import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaImage } from '@/components/photos/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { ZONE_TYPES } from '@/constants/labels';
import { brandGradient, overlayColors } from '@/constants/theme';
import { useOperationsOfKind } from '@/hooks/sync/useOperations';
import type { Zone } from '@/types/api.generated';

/** Fills its parent with the cover photo, an unsent photo, or the zone type's icon. */
export function ZoneCover({ zone }: { zone: Zone }): ReactElement {
  const unsentUpload = useOperationsOfKind('uploadPhoto').find(
    ({ request, state }) => request.zoneId === zone.id && state !== 'failed',
  );
  const photoId = zone.coverPhotoId ?? unsentUpload?.request.photoId;
  return (
    <LinearGradient colors={brandGradient} style={[StyleSheet.absoluteFill, styles.cover]}>
      <Icon name={ZONE_TYPES[zone.type].icon} size={72} color={overlayColors.faintText} />
      {photoId && <MediaImage id={photoId} size="full" style={StyleSheet.absoluteFill} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
