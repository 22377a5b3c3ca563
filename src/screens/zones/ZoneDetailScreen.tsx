import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CameraTab } from '@/components/camera/CameraTab';
import { QueryView } from '@/components/common/QueryView';
import { PhotosTab } from '@/components/photos/PhotosTab';
import { PlantsTab } from '@/components/plants/PlantsTab';
import { SunlightTab } from '@/components/sunlight/SunlightTab';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ZoneHeader } from '@/components/zones/ZoneHeader';
import { spacing, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useZone } from '@/hooks/zones/useZones';
import type { ScreenProps } from '@/navigation/types';

const TAB_ICONS = {
  Photos: 'image-multiple-outline',
  Plants: 'sprout-outline',
  Sunlight: 'white-balance-sunny',
  Camera: 'cctv',
} satisfies Record<string, IconName>;

const Tab = createMaterialTopTabNavigator<Record<keyof typeof TAB_ICONS, undefined>>();

export function ZoneDetailScreen({ route: { params } }: ScreenProps<'ZoneDetail'>): ReactElement {
  const { colors } = useTheme();
  const zoneQuery = useZone(params.zoneId);
  return (
    <>
      <ZoneHeader zone={zoneQuery.data} />
      <QueryView query={zoneQuery}>
        {(zone) => (
          <Tab.Navigator
            backBehavior="none"
            screenOptions={({ route }) => ({
              lazy: true,
              tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} color={color} />,
              tabBarActiveTintColor: colors.primary,
              tabBarInactiveTintColor: colors.textSecondary,
              tabBarAllowFontScaling: false,
              tabBarItemStyle: styles.tab,
              tabBarLabelStyle: styles.label,
              tabBarIndicatorStyle: styles.indicator,
            })}
          >
            <Tab.Screen name="Photos">{() => <PhotosTab zoneId={zone.id} />}</Tab.Screen>
            <Tab.Screen name="Plants">{() => <PlantsTab zoneId={zone.id} />}</Tab.Screen>
            <Tab.Screen name="Sunlight">{() => <SunlightTab zoneId={zone.id} />}</Tab.Screen>
            <Tab.Screen name="Camera">{() => <CameraTab zoneId={zone.id} />}</Tab.Screen>
          </Tab.Navigator>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  tab: { paddingVertical: spacing.sm, paddingHorizontal: 0 },
  label: { ...typography.caption, margin: 0 },
  indicator: { height: 3 },
});
