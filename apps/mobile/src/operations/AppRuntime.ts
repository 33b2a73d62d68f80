import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { ApiClient } from '../api/createApiClient.ts';
import type { Services } from '../device/Services.ts';
import type { AppStore } from '../store/createAppStore.ts';
import type { RequestQueue } from './request-queue/createRequestQueue.ts';

/** The app's long-lived objects. Operations are plain functions that take it, or the part of it that they use. */
export type AppRuntime = {
  services: Services;
  store: AppStore;
  api: ApiClient;
  requestQueue: RequestQueue;
  navigation: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;
};
