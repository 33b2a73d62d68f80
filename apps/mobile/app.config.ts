import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const BACKGROUND_COLOR = '#0D0C0B';
const CAMERA_PURPOSE = 'The camera films your takes while you read your script.';
const MICROPHONE_PURPOSE = 'The microphone records your voice memos and the sound of your takes.';
const SPEECH_PURPOSE = 'Your memos and takes are turned into text and captions on this iPhone.';
const PHOTOS_READ_PURPOSE = 'You can use a video from Photos as a take.';
const PHOTOS_ADD_PURPOSE = 'Your finished videos are saved to Photos.';

const httpsUrlSchema = z
  .string()
  .trim()
  .pipe(z.url({ protocol: /^https$/, error: 'Expected an https:// URL' }));

const buildSettingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string().trim().min(1),
  PUBLIC_URL: httpsUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  TERMS_URL: httpsUrlSchema,
  PRIVACY_URL: httpsUrlSchema,
  APP_SENTRY_DSN: z.string().trim().optional(),
  EAS_PROJECT_ID: z.string().trim().optional(),
});

const { data: settings, error } = buildSettingsSchema.safeParse(process.env);
if (!settings)
  throw new Error(`The app cannot be built. See docs/iphone.md for these settings:\n${z.prettifyError(error)}`);

const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};
const COLLECTED_DATA_TYPES = [
  'UserID',
  'EmailAddress',
  'PurchaseHistory',
  'OtherUserContent',
  'PhotosorVideos',
  'CrashData',
];

const configuration: ExpoConfig = {
  name: 'Creator Content Pipeline',
  slug: 'creator-content-pipeline',
  version: '1.0.0',
  scheme: 'creatorpipeline',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: settings.APPLE_BUNDLE_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDisplayName: 'Pipeline' },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: dataType !== 'CrashData',
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { deploymentTarget: '18.0' } }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR }],
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: MICROPHONE_PURPOSE, barcodeScannerEnabled: false },
    ],
    [
      'expo-speech-recognition',
      { microphonePermission: MICROPHONE_PURPOSE, speechRecognitionPermission: SPEECH_PURPOSE },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_READ_PURPOSE,
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    ['expo-media-library', { photosPermission: PHOTOS_READ_PURPOSE, savePhotosPermission: PHOTOS_ADD_PURPOSE }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
    'expo-iap',
    'expo-notifications',
    // Uploads source maps and debug symbols. A release build fails without Sentry's credentials.
    ...(settings.APP_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    apiUrl: settings.PUBLIC_URL,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    sentryDsn: settings.APP_SENTRY_DSN,
    eas: { projectId: settings.EAS_PROJECT_ID },
  },
};

export default configuration;
