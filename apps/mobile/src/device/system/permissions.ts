import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking } from 'react-native';
import type { PermissionKind, Permissions, PermissionStatus } from './SystemServices.ts';

type PermissionCall = () => Promise<{ status: PermissionStatus }>;

/** The app only adds videos to Photos; picking one needs no permission. */
const IS_WRITE_ONLY = true;

const PERMISSION_CALLS: Record<PermissionKind, { getStatus: PermissionCall; requestAccess: PermissionCall }> = {
  microphone: { getStatus: getRecordingPermissionsAsync, requestAccess: requestRecordingPermissionsAsync },
  camera: { getStatus: Camera.getCameraPermissionsAsync, requestAccess: Camera.requestCameraPermissionsAsync },
  notifications: { getStatus: Notifications.getPermissionsAsync, requestAccess: Notifications.requestPermissionsAsync },
  speechRecognition: {
    getStatus: () => ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync(),
    requestAccess: () => ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync(),
  },
  photoLibrary: {
    getStatus: () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY),
    requestAccess: () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY),
  },
};

const answerListeners = new Set<() => void>();

export const permissions: Permissions = {
  getPermissionStatus: async (kind) => (await PERMISSION_CALLS[kind].getStatus()).status,
  requestPermission: async (kind) => {
    const { status } = await PERMISSION_CALLS[kind].requestAccess();
    for (const listener of answerListeners) listener();
    return status;
  },
  subscribeToAnswers: (listener) => {
    answerListeners.add(listener);
    return () => answerListeners.delete(listener);
  },
  openSettings: () => Linking.openSettings(),
};
