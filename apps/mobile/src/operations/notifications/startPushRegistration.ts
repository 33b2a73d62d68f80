import { setPushTokenRoute } from '@creator/contracts/notificationsApi';
import { combineUnsubscribes } from '../../device/combineUnsubscribes.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { createSerialTask } from './createSerialTask.ts';

function selectSessionUserId({ account }: AppState): string | null {
  return account && !account.isSessionExpired ? account.userId : null;
}

/**
 * Keeps the session's push token on the server until the returned function is called. A denied permission
 * unregisters the token, so that the server reports a failed post by email instead of by an invisible push.
 */
export function startPushRegistration({ api, store, services }: AppRuntime): () => void {
  const { notifications, permissions, appState, errorReporter } = services;
  let deviceToken: string | null = null;
  /** `pushToken` is what the server has acknowledged. Each session gets a new object. */
  let registration: { pushToken?: string | null } = {};

  async function sendPushToken(pushToken: string | null): Promise<void> {
    const sessionRegistration = registration;
    if (sessionRegistration.pushToken === pushToken) return;
    const result = await api.sendRequest(setPushTokenRoute, { body: { pushToken } });
    sessionRegistration.pushToken = result.status === 'succeeded' ? pushToken : undefined;
  }

  const updateRegistration = createSerialTask(async () => {
    const status = await permissions.getPermissionStatus('notifications');
    const state = store.getState();
    if (status === 'undetermined' || !state.isOnline || selectSessionUserId(state) === null) return;
    if (status === 'denied') await sendPushToken(null);
    else if (deviceToken !== null) await sendPushToken(deviceToken);
    else notifications.requestPushToken().catch(errorReporter.reportError);
  }, errorReporter.reportError);

  updateRegistration();
  return combineUnsubscribes([
    notifications.subscribeToPushToken((pushToken) => {
      deviceToken = pushToken;
      updateRegistration();
    }),
    store.subscribe((state, previousState) => {
      const hasSessionChanged = selectSessionUserId(state) !== selectSessionUserId(previousState);
      if (hasSessionChanged) registration = {};
      if (hasSessionChanged || state.isOnline !== previousState.isOnline) updateRegistration();
    }),
    appState.subscribeToForeground(updateRegistration),
    permissions.subscribeToAnswers(updateRegistration),
  ]);
}
