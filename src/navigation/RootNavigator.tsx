import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Column } from '@/components/ui/Layout';
import { ARTEFACT_KINDS } from '@/constants/labels';
import { fonts, overlayColors, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { ArtefactDetailScreen } from '@/screens/artefacts/ArtefactDetailScreen';
import { CompareScreen } from '@/screens/artefacts/CompareScreen';
import { TimelapseBuilderScreen } from '@/screens/artefacts/TimelapseBuilderScreen';
import { CameraLinkScreen } from '@/screens/camera/CameraLinkScreen';
import { CaptureScreen } from '@/screens/photos/CaptureScreen';
import { PhotoDetailScreen } from '@/screens/photos/PhotoDetailScreen';
import { ChoosePlantScreen } from '@/screens/plants/ChoosePlantScreen';
import { IdentifyResultScreen } from '@/screens/plants/IdentifyResultScreen';
import { MarkPlantScreen } from '@/screens/plants/MarkPlantScreen';
import { PlantDetailScreen } from '@/screens/plants/PlantDetailScreen';
import { PlantEditorScreen } from '@/screens/plants/PlantEditorScreen';
import { UploadsScreen } from '@/screens/settings/UploadsScreen';
import { ZoneDetailScreen } from '@/screens/zones/ZoneDetailScreen';
import { ZoneEditorScreen } from '@/screens/zones/ZoneEditorScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

/** The page that completes a Ring connection links back to yardlapse://camera. */
const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['yardlapse://'],
  config: { initialRouteName: 'MainTabs', screens: { CameraLink: 'camera' } },
};

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, notification: colors.error },
  };
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <Stack.Navigator
        screenOptions={{
          headerTintColor: colors.primary,
          headerBackButtonDisplayMode: 'minimal',
          headerTitleStyle: {
            fontFamily: fonts.semiBold,
            fontSize: typography.heading.fontSize,
            color: colors.text,
          },
          // Sliders, boxes and top tabs need horizontal drags; only the screen's edge goes back.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="MainTabs"
          component={MainTabs}
          options={{ headerShown: false, title: 'Yardlapse' }}
        />
        <Stack.Group
          screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
        >
          <Stack.Screen
            name="ZoneEditor"
            component={ZoneEditorScreen}
            options={({ route }) => ({ title: route.params.zoneId ? 'Edit zone' : 'New zone' })}
          />
          <Stack.Screen
            name="ZoneDetail"
            component={ZoneDetailScreen}
            options={{ headerShown: false, title: 'Zone' }}
          />
          <Stack.Screen
            name="Capture"
            component={CaptureScreen}
            options={{
              headerShown: false,
              contentStyle: { backgroundColor: overlayColors.backdrop },
            }}
          />
          <Stack.Screen
            name="PhotoDetail"
            component={PhotoDetailScreen}
            options={{ title: 'Photo' }}
          />
          <Stack.Screen
            name="MarkPlant"
            component={MarkPlantScreen}
            options={{ title: 'Mark the plant', gestureEnabled: false }}
          />
          <Stack.Screen
            name="IdentifyResult"
            component={IdentifyResultScreen}
            options={{ title: 'Identify plant' }}
          />
          <Stack.Screen
            name="ChoosePlant"
            component={ChoosePlantScreen}
            options={{ title: 'Choose a plant' }}
          />
          <Stack.Screen
            name="PlantDetail"
            component={PlantDetailScreen}
            options={{ title: 'Plant' }}
          />
          <Stack.Screen
            name="PlantEditor"
            component={PlantEditorScreen}
            options={{ title: 'Edit plant' }}
          />
          <Stack.Screen
            name="TimelapseBuilder"
            component={TimelapseBuilderScreen}
            options={{ title: 'New timelapse' }}
          />
          <Stack.Screen name="Compare" component={CompareScreen} options={{ title: 'Compare' }} />
          <Stack.Screen
            name="ArtefactDetail"
            component={ArtefactDetailScreen}
            options={({ route }) => ({ title: ARTEFACT_KINDS[route.params.artefact.kind].label })}
          />
          <Stack.Screen
            name="CameraLink"
            component={CameraLinkScreen}
            options={{ title: 'Ring cameras' }}
          />
          <Stack.Screen name="Uploads" component={UploadsScreen} options={{ title: 'Uploads' }} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function StackScreenLayout({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingBottom: insets.bottom }}>
      <Column fill>{children}</Column>
      <OfflineBanner />
    </Column>
  );
}
