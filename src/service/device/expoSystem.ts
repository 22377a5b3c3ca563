import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Alert, AppState } from 'react-native';
import type { SystemService } from './types';

export const expoSystem: SystemService = {
  confirmAction: ({ title, message, confirmLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),

  openSettings,

  async openUrl(url) {
    await openURL(url);
  },

  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),

  generateId: () => randomUUID(),

  // Internet reachability is ignored, because the server may be on the local network.
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
