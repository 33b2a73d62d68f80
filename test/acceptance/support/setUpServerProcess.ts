import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createAppRuntime } from '../../../apps/mobile/src/operations/createAppRuntime.ts';
import { createFakeDevice } from '../../../dev/fakes/device/createFakeDevice.ts';
import { signInWithTier } from '../../../dev/fakes/device/signInWithTier.ts';
import { seedStore } from '../../../dev/fakes/records/seedStore.ts';

/** Runs the real server with its workers, on its own database, for one test file. */
export function setUpServerProcess() {
  let serverProcess;
  let serverUrls;

  beforeAll(async () => {
    serverProcess = fork(path.join(__dirname, 'serverProcess.ts'), { execArgv: [] });
    [serverUrls] = await once(serverProcess, 'message');
  });

  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });

  /**
   * A phone with its own Apple account, ready for `renderApp`. With `tier`, the user is signed in on
   * that tier. To simulate a restart, pass an earlier device's `disk` instead of `seed`.
   */
  async function createPhone({ seed, tier, disk, appleUserId = crypto.randomUUID() } = {}) {
    const sentRequests = [];
    const fetch = (url, init) => {
      sentRequests.push({ url, ...init });
      return globalThis.nodeFetch(url, init);
    };
    const device = createFakeDevice({ ...serverUrls, fetch, disk });
    device.account.appleUserId = appleUserId;
    const runtime = createAppRuntime(device.services);
    if (!disk) seedStore(runtime.store, seed);
    if (tier) await signInWithTier(runtime, tier === 'free' ? undefined : tier);
    return { runtime, store: runtime.store, device, sentRequests };
  }

  /** Calls a function in the server process, one call at a time: `callServer('clock.advanceTime', 120_000)`. */
  async function callServer(functionPath, ...functionArguments) {
    serverProcess.send({ functionPath, functionArguments });
    const [{ result }] = await once(serverProcess, 'message');
    return result;
  }

  return { createPhone, callServer };
}
