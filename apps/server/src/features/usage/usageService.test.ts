import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { deleteAccountRoute } from '@creator/contracts/accountApi';
import { submitTransactionRoute } from '@creator/contracts/billingApi';
import { generateScriptRoute, generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { syncUsageRoute } from '@creator/contracts/usageApi';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { createFakeGenerationProvider } from '../../../../../dev/fakes/generation/createFakeGenerationProvider.ts';
import { buildScriptRequest, buildVideoHooksRequest } from '../../../test/generationRequests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';
import { deleteExpiredGenerations } from './usageJobs.ts';

const HOUR_MS = 3_600_000;
const fakeProvider = createFakeGenerationProvider();
const generateVideoHooks = jest.fn();
const { callRoute, createUser, clock, dependencies, databaseUrl, outsideServices } = await setUpTestServer({
  overrides: { generationProvider: { ...fakeProvider, generateVideoHooks } },
});
let user;

const requestVideoHooks = (body = buildVideoHooksRequest()) => callRoute(generateVideoHooksRoute, { user, body });
const sendParallelRequests = (requestCount) =>
  Promise.all(Array.from({ length: requestCount }, () => requestVideoHooks()));
const syncUsage = async (body = { ideaCount: 0, firstCutCount: 0 }) =>
  (await callRoute(syncUsageRoute, { user, body })).body;
const getGenerationCount = async () => (await syncUsage()).generationUsage.generationCount;

/** Starts a request and blocks its model call. Resolves to a function that completes the request. */
async function startBlockedRequest(body) {
  const modelResult = Promise.withResolvers();
  generateVideoHooks.mockClear().mockReturnValueOnce(modelResult.promise);
  const response = requestVideoHooks(body);
  await waitUntil(() => generateVideoHooks.mock.calls.length === 1);
  return () => {
    modelResult.resolve(fakeProvider.generateVideoHooks(buildVideoHooksRequest()));
    return response;
  };
}

beforeEach(async () => {
  generateVideoHooks.mockReset().mockImplementation(fakeProvider.generateVideoHooks);
  user = await createUser();
});

describe('the free quota', () => {
  it('returns 402 with the remaining count when it is exhausted', async () => {
    await sendParallelRequests(10);
    expect(await requestVideoHooks()).toMatchObject({
      statusCode: 402,
      body: { code: 'quotaExceeded', remainingCount: 0 },
    });
  });

  it('is checked before the model is called', async () => {
    await sendParallelRequests(11);
    expect(generateVideoHooks).toHaveBeenCalledTimes(10);
  });

  it('does not reset in the next month', async () => {
    await requestVideoHooks();
    clock.advanceTime(40 * 24 * HOUR_MS);
    expect(await getGenerationCount()).toBe(1);
  });

  it('lets exactly three of fifty parallel requests succeed with three generations left', async () => {
    await sendParallelRequests(7);
    const responses = await sendParallelRequests(50);
    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(3);
    expect(await getGenerationCount()).toBe(10);
  });

  it('is not reported as exhausted while its last generation can still fail', async () => {
    await sendParallelRequests(9);
    const completeRequest = await startBlockedRequest();
    const { body } = await requestVideoHooks();
    await completeRequest();
    expect(body.code).toBe('rateLimited');
  });

  it('releases the last generation at once when it fails', async () => {
    await sendParallelRequests(9);
    generateVideoHooks.mockRejectedValueOnce(new Error('Unexpected failure'));
    await requestVideoHooks();
    expect((await requestVideoHooks()).statusCode).toBe(200);
  });

  it('keeps the last generation when the process is killed during it', async () => {
    await sendParallelRequests(9);
    const body = buildVideoHooksRequest();
    const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'creator-media-'));
    const processPath = path.join(import.meta.dirname, '../../../test/blockedGenerationProcess.ts');
    const serverProcess = fork(processPath, [databaseUrl, mediaDirectory], { execArgv: [] });
    const [url] = await once(serverProcess, 'message');
    serverProcess.once('message', () => serverProcess.kill('SIGKILL'));
    const headers = { authorization: `Bearer ${user.sessionToken}`, 'content-type': 'application/json' };
    await expect(
      fetch(url + generateVideoHooksRoute.path, { method: 'POST', headers, body: JSON.stringify(body) }),
    ).rejects.toThrow('fetch failed');
    await fs.rm(mediaDirectory, { recursive: true });

    expect(await getGenerationCount()).toBe(9);
    clock.advanceTime(75_000);
    expect((await requestVideoHooks(body)).body.generationUsage.generationCount).toBe(10);
  }, 90_000);
});

describe('an idempotency key', () => {
  const body = buildVideoHooksRequest();

  async function repeatRequestAfter(hourCount) {
    clock.advanceTime(hourCount * HOUR_MS);
    await deleteExpiredGenerations(dependencies);
    return requestVideoHooks(body);
  }

  async function listStoredRepliesAfter(hourCount) {
    clock.advanceTime(hourCount * HOUR_MS);
    await deleteExpiredGenerations(dependencies);
    return dependencies.database.selectFrom('generations').select('reply').where('userId', '=', user.userId).execute();
  }

  it('returns the first response for 24 hours without calling the model', async () => {
    const firstResponse = await requestVideoHooks(body);
    expect(await repeatRequestAfter(23)).toEqual(firstResponse);
    expect(generateVideoHooks).toHaveBeenCalledTimes(1);
  });

  it('returns its reply after the quota is exhausted', async () => {
    await sendParallelRequests(9);
    await requestVideoHooks(body);
    expect((await requestVideoHooks(body)).statusCode).toBe(200);
  });

  it('returns 503 while its first request is in progress', async () => {
    const completeRequest = await startBlockedRequest(body);
    const { statusCode } = await requestVideoHooks(body);
    await completeRequest();
    expect(statusCode).toBe(503);
  });

  it('can be used again after a failure', async () => {
    generateVideoHooks.mockRejectedValueOnce(new Error('Unexpected failure'));
    await requestVideoHooks(body);
    expect((await requestVideoHooks(body)).body.generationUsage.generationCount).toBe(1);
  });

  it('does not return another user’s reply', async () => {
    await requestVideoHooks(body);
    await callRoute(generateVideoHooksRoute, { user: await createUser(), body });
    expect(generateVideoHooks).toHaveBeenCalledTimes(2);
  });

  it('does not return another route’s reply', async () => {
    await requestVideoHooks(body);
    const response = await callRoute(generateScriptRoute, { user, body: buildScriptRequest(body) });
    expect(response.body).toHaveProperty('beats');
  });

  it('loses its reply after 24 hours', async () => {
    await requestVideoHooks(body);
    expect(await listStoredRepliesAfter(25)).toEqual([{ reply: null }]);
  });

  it('is deleted after 90 days', async () => {
    await requestVideoHooks(body);
    expect(await listStoredRepliesAfter(91 * 24)).toEqual([]);
  });

  it('is generated again for free after its reply has expired', async () => {
    await requestVideoHooks(body);
    expect((await repeatRequestAfter(25)).body.generationUsage.generationCount).toBe(1);
  });

  it('returns 409 after its second reply has expired', async () => {
    await requestVideoHooks(body);
    await repeatRequestAfter(25);
    expect((await repeatRequestAfter(25)).statusCode).toBe(409);
  });
});

describe('a paid quota', () => {
  async function buyPlan(plan, fields) {
    const signedTransaction = await outsideServices.appStore.signTransaction({
      productId: `creator_pipeline.${plan}`,
      appAccountToken: user.userId,
      ...fields,
    });
    await callRoute(submitTransactionRoute, { user, body: { signedTransaction } });
    return signedTransaction;
  }

  it.each([
    ['pro.monthly', 500],
    ['studio.monthly', 1000],
  ])('of %s has %d generations, apart from the free ones', async (plan, generationLimit) => {
    await requestVideoHooks();
    await buyPlan(plan);
    expect((await syncUsage()).generationUsage).toMatchObject({ generationCount: 0, generationLimit });
  });

  it('resets each month on an annual plan', async () => {
    await buyPlan('pro.annual');
    const { body } = await requestVideoHooks();
    clock.setCurrentTime(body.generationUsage.resetsAt);
    expect((await syncUsage()).generationUsage).toMatchObject({ generationCount: 0, generationLimit: 500 });
  });

  it('resets when a monthly plan renews', async () => {
    const originalTransactionId = randomUUID();
    await buyPlan('pro.monthly', { originalTransactionId });
    const { body } = await requestVideoHooks();
    clock.setCurrentTime(body.generationUsage.resetsAt);
    await buyPlan('pro.monthly', { originalTransactionId });
    expect((await syncUsage()).generationUsage).toMatchObject({ generationCount: 0, generationLimit: 500 });
  });

  it('gives way to the earlier free count when the plan expires', async () => {
    await sendParallelRequests(2);
    await buyPlan('pro.monthly');
    await requestVideoHooks();
    clock.advanceTime(32 * 24 * HOUR_MS);
    expect((await syncUsage()).generationUsage).toEqual({ generationCount: 2, generationLimit: 10, resetsAt: null });
  });

  it('keeps its count when the account is deleted and created again', async () => {
    const signedTransaction = await buyPlan('pro.monthly');
    await sendParallelRequests(3);
    await callRoute(deleteAccountRoute, { user });
    const deletedUser = user;
    user = await createUser({ appleUserId: deletedUser.appleUserId });
    await callRoute(submitTransactionRoute, { user, body: { signedTransaction } });
    expect(user.userId).not.toBe(deletedUser.userId);
    expect((await syncUsage()).generationUsage).toMatchObject({ generationCount: 3, generationLimit: 500 });
  });
});

it('keeps the higher of each lifetime count', async () => {
  await syncUsage({ ideaCount: 5, firstCutCount: 0 });
  expect((await syncUsage({ ideaCount: 2, firstCutCount: 1 })).lifetimeCounts).toEqual({
    ideaCount: 5,
    firstCutCount: 1,
  });
});
