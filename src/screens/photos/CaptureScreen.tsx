import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '@/components/common/LightStatusBar';
import { CameraPermissionNotice } from '@/components/photos/CameraPermissionNotice';
import { ImportStatus } from '@/components/photos/ImportStatus';
import { Viewfinder } from '@/components/photos/Viewfinder';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { usePhotoImport } from '@/hooks/photos/usePhotoImport';
import type { ScreenProps } from '@/navigation/types';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { zoneId, plant } = route.params;
  const { top } = useSafeAreaInsets();
  const { system } = useServices();
  const photoImport = usePhotoImport(zoneId);
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  // The user may return from the system's settings with permission granted.
  useEffect(
    () => system.subscribeToForeground(() => void refreshPermission()),
    [refreshPermission, system],
  );

  function openPhoto(photoId: string): void {
    if (plant) navigation.replace('MarkPlant', { zoneId, photoId, plant });
    else navigation.replace('PhotoDetail', { zoneId, photoId });
  }

  return (
    <Column fill style={{ paddingTop: top }}>
      <LightStatusBar />
      <Column gap="sm" style={styles.header}>
        <Row style={styles.buttons}>
          <IconButton
            isOverlay
            icon="close"
            label="Close camera"
            onPress={() => navigation.goBack()}
          />
          <IconButton
            isOverlay
            icon="image-multiple-outline"
            label="Import photos"
            onPress={photoImport.startImport}
          />
        </Row>
        <ImportStatus photoImport={photoImport} />
      </Column>
      {permission?.granted === true && (
        <Viewfinder zoneId={zoneId} plantPhoto={plant?.latestPhoto} onCaptured={openPhoto} />
      )}
      {permission?.granted === false && (
        <CameraPermissionNotice onImport={photoImport.startImport} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  buttons: { justifyContent: 'space-between' },
});
