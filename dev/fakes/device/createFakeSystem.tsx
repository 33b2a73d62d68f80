import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type {
  DateTimePickerProps,
  HapticKind,
  PermissionKind,
  PermissionStatus,
  SystemServices,
} from '../../../apps/mobile/src/device/system/SystemServices.ts';
import { createFakeClock, type FakeClock } from '../createFakeClock.ts';
import { createObservableValue, type ObservableValue } from './createObservableValue.ts';

export type FakeSystemControls = {
  clock: FakeClock;
  isOnline: ObservableValue<boolean>;
  isInForeground: ObservableValue<boolean>;
  deviceLocale: string;
  uses24HourClock: boolean;
  /** A request grants an `undetermined` permission. */
  permissionStatuses: Record<PermissionKind, PermissionStatus>;
  /** What the user answers: to a confirmation, to a menu by label, and to a text prompt. Null is Cancel. */
  dialogAnswers: { isConfirmed: boolean; menuLabel: string | null; text: string | null };
  shownDialogs: { title?: string; message?: string }[];
  playedHaptics: HapticKind[];
  /** Settings is `app-settings:`. */
  openedUrls: string[];
  reportedErrors: unknown[];
  keepAwakeCount: number;
};

/** Change its text to an ISO instant to pick that date. */
function FakeDateTimePicker({ accessibilityLabel, value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value.toISOString()}
      onChangeText={(text) => {
        onChange(new Date(text));
      }}
    />
  );
}

export function createFakeSystem(fetch: SystemServices['fetch']): {
  services: SystemServices;
  controls: FakeSystemControls;
} {
  const controls: FakeSystemControls = {
    clock: createFakeClock(),
    isOnline: createObservableValue(true),
    isInForeground: createObservableValue(true),
    deviceLocale: 'en-US',
    uses24HourClock: false,
    permissionStatuses: {
      microphone: 'undetermined',
      speechRecognition: 'undetermined',
      camera: 'undetermined',
      photoLibrary: 'undetermined',
      notifications: 'undetermined',
    },
    dialogAnswers: { isConfirmed: true, menuLabel: null, text: null },
    shownDialogs: [],
    playedHaptics: [],
    openedUrls: [],
    reportedErrors: [],
    keepAwakeCount: 0,
  };

  const permissionAnswerCount = createObservableValue(0);

  async function openUrl(url: string): Promise<void> {
    controls.openedUrls.push(url);
  }

  const services: SystemServices = {
    clock: controls.clock,
    generateUuid: () => crypto.randomUUID(),
    getDeviceLocale: () => controls.deviceLocale,
    uses24HourClock: () => controls.uses24HourClock,
    fetch: (url, init) =>
      controls.isOnline.getValue() ? fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
    network: {
      subscribeToConnectivity: (listener) => {
        listener(controls.isOnline.getValue());
        return controls.isOnline.subscribeToValue(listener);
      },
    },
    appState: {
      isInForeground: controls.isInForeground.getValue,
      subscribeToForeground: controls.isInForeground.subscribeToValue,
    },
    keepScreenAwake: () => {
      controls.keepAwakeCount += 1;
      return () => {
        controls.keepAwakeCount -= 1;
      };
    },
    setSystemAppearance: () => undefined,
    playHaptic: (kind) => controls.playedHaptics.push(kind),
    openUrl,
    permissions: {
      getPermissionStatus: async (kind) => controls.permissionStatuses[kind],
      requestPermission: async (kind) => {
        if (controls.permissionStatuses[kind] === 'undetermined') controls.permissionStatuses[kind] = 'granted';
        permissionAnswerCount.setValue(permissionAnswerCount.getValue() + 1);
        return controls.permissionStatuses[kind];
      },
      subscribeToAnswers: permissionAnswerCount.subscribeToValue,
      openSettings: () => openUrl('app-settings:'),
    },
    dialogs: {
      confirmAction: async (options) => {
        controls.shownDialogs.push(options);
        return controls.dialogAnswers.isConfirmed;
      },
      chooseMenuItem: async (items, title) => {
        controls.shownDialogs.push({ title });
        return items.find((item) => item.label === controls.dialogAnswers.menuLabel && !item.isDisabled) ?? null;
      },
      promptForText: async (options) => {
        controls.shownDialogs.push(options);
        return controls.dialogAnswers.text;
      },
    },
    DateTimePicker: FakeDateTimePicker,
    errorReporter: { reportError: (error) => controls.reportedErrors.push(error) },
  };
  return { services, controls };
}
