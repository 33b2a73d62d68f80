import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState, Linking } from 'react-native';
import { toUnsubscribe } from '../Unsubscribe.ts';
import { createErrorReporter } from './createErrorReporter.ts';
import { DateTimePicker } from './DateTimePicker.tsx';
import { dialogs } from './dialogs.ts';
import { permissions } from './permissions.ts';
import { subscribeToConnectivity } from './subscribeToConnectivity.ts';
import type { HapticKind, SystemServices } from './SystemServices.ts';

const HAPTIC_CALLS: Record<HapticKind, () => Promise<void>> = {
  selection: Haptics.selectionAsync,
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createSystemServices(sentryDsn: string | undefined): SystemServices {
  return {
    clock: { getCurrentTime: () => new Date() },
    generateUuid: randomUUID,
    getDeviceLocale: () => getLocales()[0].languageTag,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    fetch: (url, init) => fetch(url, init),
    network: { subscribeToConnectivity },
    appState: {
      isInForeground: () => AppState.currentState !== 'background',
      subscribeToForeground: (listener) =>
        toUnsubscribe(
          AppState.addEventListener('change', (status) => {
            if (status !== 'inactive') listener(status === 'active');
          }),
        ),
    },
    keepScreenAwake: () => {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    setSystemAppearance: (appearance) => {
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    },
    playHaptic: (kind) => void HAPTIC_CALLS[kind](),
    openUrl: (url) => Linking.openURL(url),
    permissions,
    dialogs,
    DateTimePicker,
    errorReporter: createErrorReporter(sentryDsn),
  };
}
