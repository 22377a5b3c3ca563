import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { radii, spacing } from '@/constants/theme';
import { describeError } from '@/utils/errorMessages';
import { Banner, type BannerAction } from './Banner';

/** Keeps the header's buttons reachable. */
const HEADER_CLEARANCE = 64;
const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 5000;

/** The library keeps the last toast mounted off screen, where a screen reader must not find it. */
function renderToast({
  type,
  text1 = '',
  isVisible,
  props,
}: ToastConfigParams<{ action?: BannerAction }>): ReactElement {
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      {type === 'error' ? (
        <Banner tone="critical" message={text1} />
      ) : (
        <Banner tone="healthy" icon="check-circle" message={text1} action={props.action} />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE} />;
}

export function showSuccessToast(message: string, onUndo?: () => void): void {
  function undoChange(): void {
    Toast.hide();
    onUndo?.();
  }
  showToast('success', message, onUndo && { title: 'Undo', onPress: undoChange });
}

export function showErrorToast(error: unknown): void {
  showToast('error', describeError(error));
}

function showToast(type: 'success' | 'error', message: string, action?: BannerAction): void {
  const visibilityTime = type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.section,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
});
