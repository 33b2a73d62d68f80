import type { ComponentType } from 'react';
import type { Unsubscribe } from '../Unsubscribe.ts';

export type PermissionKind = 'microphone' | 'speechRecognition' | 'camera' | 'photoLibrary' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permissions = {
  getPermissionStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  /** Shows the system prompt only while the status is `undetermined`. */
  requestPermission: (kind: PermissionKind) => Promise<PermissionStatus>;
  /** Reports each answered request. A change in Settings is visible only on returning to the foreground. */
  subscribeToAnswers: (listener: () => void) => Unsubscribe;
  openSettings: () => Promise<void>;
};

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
export type MenuItem = { label: string; isDestructive?: boolean; isDisabled?: boolean };
export type TextPromptOptions = { title: string; message?: string; confirmLabel: string; defaultText?: string };

export type Dialogs = {
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
  /** Shows an action sheet. Resolves to the chosen item, or to null on Cancel. */
  chooseMenuItem: <Item extends MenuItem>(items: Item[], title?: string) => Promise<Item | null>;
  /** Resolves to null on Cancel. */
  promptForText: (options: TextPromptOptions) => Promise<string | null>;
};

export type HapticKind = 'selection' | 'light' | 'medium' | 'success' | 'error';

export type DateTimePickerProps = {
  accessibilityLabel: string;
  mode: 'date' | 'time' | 'datetime';
  /** `compact` is a pill that opens a popover; `spinner` is the wheel. */
  display: 'compact' | 'spinner';
  colorScheme: 'light' | 'dark';
  accentColor: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
};

export type SystemServices = {
  clock: { getCurrentTime: () => Date };
  generateUuid: () => string;
  /** The user's first language as a BCP 47 tag, such as `en-US`. */
  getDeviceLocale: () => string;
  /** The phone's "24-Hour Time" setting, which defaults to the convention of its region. */
  uses24HourClock: () => boolean;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** The listener is called with the current state, and then on each change. */
  network: { subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe };
  /** The app counts as in the foreground while a system dialog covers it. */
  appState: {
    isInForeground: () => boolean;
    subscribeToForeground: (listener: (isInForeground: boolean) => void) => Unsubscribe;
  };
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Applies a colour scheme to system views: keyboards, dialogs and sheets. */
  setSystemAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  playHaptic: (kind: HapticKind) => void;
  openUrl: (url: string) => Promise<void>;
  permissions: Permissions;
  dialogs: Dialogs;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Error messages must not contain user text. */
  errorReporter: { reportError: (error: unknown) => void };
};
