import { createFakeDevice } from '../../../dev/fakes/device/createFakeDevice.ts';
import { seedStore } from '../../../dev/fakes/records/seedStore.ts';
import { createAppRuntime } from '../src/operations/createAppRuntime.ts';
import { createStubApi } from './createStubApi.ts';

/**
 * A runtime on a fake device and a stub API, without any screen. `seed` is saved over an onboarded
 * user. To simulate a restart, pass an earlier device's `disk` instead.
 */
export function createTestRuntime({ seed, disk, api = createStubApi() } = {}) {
  api.stubResponse(
    { method: 'POST', path: '/apple/device/credentials' },
    { identityToken: 'token', authorizationCode: 'code' },
  );
  api.stubResponse({ method: 'POST', path: '/app-store/device/transactions' }, { signedTransaction: 'transaction' });
  const device = createFakeDevice({
    apiUrl: 'http://api.test',
    outsideServicesUrl: 'http://outside.test',
    fetch: api.fetch,
    disk,
  });
  const runtime = createAppRuntime(device.services);
  if (!disk) seedStore(runtime.store, seed);
  return { runtime, store: runtime.store, device, api };
}
