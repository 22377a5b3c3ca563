import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { fonts, overlayColors, typography } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useAlertNotifications } from '@/hooks/notifications/useAlertNotifications';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { CareScreen } from '@/screens/care/CareScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ZonesScreen } from '@/screens/zones/ZonesScreen';
import { queryKeys } from '@/service/account/queryKeys';
import type { MainTabParams } from './types';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof MainTabParams, { active: IconName; inactive: IconName }> = {
  Zones: { active: 'sprout', inactive: 'sprout-outline' },
  Care: { active: 'watering-can', inactive: 'watering-can-outline' },
  Alerts: { active: 'bell', inactive: 'bell-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

const Tab = createBottomTabNavigator<MainTabParams>();

export function MainTabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const alertCount = useAlerts().firstPage?.openCount;
  const { queryClient } = useAccount();
  useAlertNotifications();

  return (
    <Tab.Navigator
      // Tabs stay mounted, so returning to one does not refetch by itself.
      screenListeners={{
        tabPress: () =>
          void queryClient.refetchQueries({
            queryKey: queryKeys.server,
            type: 'active',
            stale: true,
          }),
      }}
      screenLayout={({ children }) => (
        <>
          <Column fill>{children}</Column>
          <OfflineBanner />
        </>
      )}
      screenOptions={({ route }) => ({
        headerTitleAlign: 'left',
        headerTitle: () => (
          <Row gap="sm">
            <Icon name={TAB_ICONS[route.name].active} size={26} color={colors.primary} />
            <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3}>
              {route.name}
            </AppText>
          </Row>
        ),
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size={24}
            color={color}
          />
        ),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: typography.caption,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: {
          backgroundColor: overlayColors.alert,
          color: overlayColors.text,
          fontFamily: fonts.semiBold,
          fontSize: 11,
        },
      })}
    >
      <Tab.Screen name="Zones" component={ZonesScreen} />
      <Tab.Screen name="Care" component={CareScreen} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={
          alertCount
            ? { tabBarBadge: alertCount, tabBarAccessibilityLabel: `Alerts, ${alertCount} open` }
            : {}
        }
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={{ headerShown: false }} />
    </Tab.Navigator>
  );
}
