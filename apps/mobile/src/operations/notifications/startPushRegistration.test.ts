import { setPushTokenRoute } from '@creator/contracts/notificationsApi';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { startPushRegistration } from './startPushRegistration.ts';

const PUSH_TOKEN = 'a'.repeat(64);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startPhone(permissionStatus = 'granted', account = buildAccount()) {
  const phone = createTestRuntime({ seed: { account } });
  phone.device.system.permissionStatuses.notifications = permissionStatus;
  phone.device.notifications.pushToken.setValue(PUSH_TOKEN);
  phone.api.stubResponse(setPushTokenRoute, {});
  startPushRegistration(phone.runtime);

  /** Lets pending work finish first. */
  async function listSentTokens() {
    await jest.advanceTimersByTimeAsync(0);
    return phone.api.listRequests(setPushTokenRoute).map(({ body }) => body.pushToken);
  }
  return { ...phone, listSentTokens };
}

it('registers the token once', async () => {
  const { device, listSentTokens } = startPhone();
  device.system.isInForeground.setValue(true);
  expect(await listSentTokens()).toEqual([PUSH_TOKEN]);
});

it('sends nothing before permission is asked', async () => {
  expect(await startPhone('undetermined').listSentTokens()).toEqual([]);
});

it('sends nothing while signed out', async () => {
  expect(await startPhone('granted', null).listSentTokens()).toEqual([]);
});

it('registers a changed token', async () => {
  const { device, listSentTokens } = startPhone();
  await listSentTokens();
  device.notifications.pushToken.setValue('b'.repeat(64));
  expect(await listSentTokens()).toEqual([PUSH_TOKEN, 'b'.repeat(64)]);
});

it('unregisters the token after permission is withdrawn in Settings', async () => {
  const { device, listSentTokens } = startPhone();
  await listSentTokens();
  device.system.permissionStatuses.notifications = 'denied';
  device.system.isInForeground.setValue(true);
  expect(await listSentTokens()).toEqual([PUSH_TOKEN, null]);
});

it('registers again for a new session of the same user', async () => {
  const { store, listSentTokens } = startPhone();
  await listSentTokens();
  store.saveValue('account', buildAccount({ isSessionExpired: true }));
  store.saveValue('account', buildAccount());
  expect(await listSentTokens()).toEqual([PUSH_TOKEN, PUSH_TOKEN]);
});

it('retries a failed registration on returning to the foreground', async () => {
  const { device, listSentTokens } = startPhone();
  device.system.isOnline.setValue(false);
  await listSentTokens();
  device.system.isOnline.setValue(true);
  device.system.isInForeground.setValue(true);
  expect(await listSentTokens()).toEqual([PUSH_TOKEN]);
});
