import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from '@/components/common/CrashFallback';
import { ToastHost } from '@/components/common/ToastHost';
import { Column } from '@/components/ui/Layout';
import { AccountProvider } from '@/contexts/AccountContext';
import { NetworkProvider } from '@/contexts/NetworkContext';
import { ServicesContext, useServices } from '@/contexts/ServicesContext';
import { SessionProvider, useSession } from '@/contexts/SessionContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { deleteCachedData } from '@/service/account/cacheDirectory';
import type { AppServices } from '@/service/appServices';

void SplashScreen.preventAutoHideAsync();

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <NetworkProvider>
                <SessionProvider>
                  <AppContent />
                </SessionProvider>
              </NetworkProvider>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement {
  const services = useServices();
  const { session } = useSession();
  const { colors } = useTheme();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      {/* Damaged cached data would otherwise crash every start. */}
      <ErrorBoundary
        FallbackComponent={CrashFallback}
        onError={() => void deleteCachedData(services)}
      >
        {session ? (
          <AccountProvider key={session.token} session={session}>
            <RootNavigator />
          </AccountProvider>
        ) : (
          <SignInScreen />
        )}
      </ErrorBoundary>
      <ToastHost />
    </Column>
  );
}
