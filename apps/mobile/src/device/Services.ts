import type { AccountServices } from './account/AccountServices.ts';
import type { AudioServices } from './audio/AudioServices.ts';
import type { CameraServices } from './camera/CameraServices.ts';
import type { CompositionServices } from './composition/CompositionServices.ts';
import type { InferenceServices } from './inference/InferenceServices.ts';
import type { NotificationServices } from './notifications/NotificationServices.ts';
import type { SharingServices } from './sharing/SharingServices.ts';
import type { StorageServices } from './storage/StorageServices.ts';
import type { SystemServices } from './system/SystemServices.ts';

export type AppConfiguration = {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
};

/** Everything that needs hardware or Apple, or behaves differently off the phone. An entry point passes it in. */
export type Services = AccountServices &
  AudioServices &
  CameraServices &
  CompositionServices &
  InferenceServices &
  NotificationServices &
  SharingServices &
  StorageServices &
  SystemServices & { configuration: AppConfiguration };
