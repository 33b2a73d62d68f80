import { createAccountServices } from './account/createAccountServices.ts';
import { createAudioServices } from './audio/createAudioServices.ts';
import { createCameraServices } from './camera/createCameraServices.ts';
import { createCompositionServices } from './composition/createCompositionServices.ts';
import { createInferenceServices } from './inference/createInferenceServices.ts';
import { createNotificationServices } from './notifications/createNotificationServices.ts';
import type { AppConfiguration, Services } from './Services.ts';
import { createSharingServices } from './sharing/createSharingServices.ts';
import { createStorageServices } from './storage/createStorageServices.ts';
import { createSystemServices } from './system/createSystemServices.ts';

/** The production adapter of every device capability. */
export function createDeviceServices(configuration: AppConfiguration & { sentryDsn?: string }): Services {
  return {
    configuration,
    ...createSystemServices(configuration.sentryDsn),
    ...createStorageServices(),
    ...createAccountServices(),
    ...createAudioServices(),
    ...createCameraServices(),
    ...createCompositionServices(),
    ...createInferenceServices(),
    ...createSharingServices(),
    ...createNotificationServices(),
  };
}
