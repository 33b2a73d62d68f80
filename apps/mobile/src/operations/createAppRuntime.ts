import { createNavigationContainerRef } from '@react-navigation/native';
import { createApiClient } from '../api/createApiClient.ts';
import type { Services } from '../device/Services.ts';
import { setClockFormatSource } from '../domain/clockTime.ts';
import { createAppStore } from '../store/createAppStore.ts';
import { readSessionToken } from './account/sessionToken.ts';
import type { AppRuntime } from './AppRuntime.ts';
import { createRequestQueue } from './request-queue/createRequestQueue.ts';
import { handleRequest } from './request-queue/handleRequest.ts';

/** Loads the store and connects the runtime's parts. Nothing runs until `startBackgroundTasks`. */
export function createAppRuntime(services: Services): AppRuntime {
  setClockFormatSource(services.uses24HourClock);
  const store = createAppStore(services.keyValueStorage);
  const runtime: AppRuntime = {
    services,
    store,
    navigation: createNavigationContainerRef(),
    api: createApiClient({
      apiUrl: services.configuration.apiUrl,
      fetch: services.fetch,
      readSessionToken: () => readSessionToken(runtime),
      onSessionExpired: () => {
        store.updateValue('account', (account) => {
          account.isSessionExpired = true;
        });
      },
    }),
    requestQueue: createRequestQueue({ services, store, handleRequest: (attempt) => handleRequest(runtime, attempt) }),
  };
  return runtime;
}
