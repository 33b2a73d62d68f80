import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { createRequestQueue } from './createRequestQueue.ts';

const SUCCEEDED = { status: 'succeeded' };
const FAILED = { status: 'failed', error: { code: 'generationFailed', message: 'failed' } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startQueue({ disk } = {}) {
  const { store, device } = createTestRuntime({ seed: { account: buildAccount() }, disk });
  const attempts = [];
  const handleRequest = (attempt) => new Promise((resolve, reject) => attempts.push({ ...attempt, resolve, reject }));
  const queue = createRequestQueue({ services: device.services, store, handleRequest });
  queue.startSending();
  return {
    store,
    device,
    queue,
    attempts,
    listSentIds: () => attempts.map((attempt) => attempt.id),
    enqueueRequest: (orderingKey = 'idea') =>
      queue.enqueueRequest(orderingKey, { type: 'generateVideoHooks', ideaId: crypto.randomUUID() }),
    finishLastAttempt: async (outcome) => {
      attempts.at(-1).resolve(outcome);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

it('deletes a request that succeeded', async () => {
  const { store, enqueueRequest, finishLastAttempt } = startQueue();
  enqueueRequest();
  await finishLastAttempt(SUCCEEDED);
  expect(store.getState().queuedRequests.size).toBe(0);
});

it('sends requests with one ordering key one at a time, in order', async () => {
  const { enqueueRequest, finishLastAttempt, listSentIds } = startQueue();
  const requestIds = [enqueueRequest(), enqueueRequest(), enqueueRequest()];
  await finishLastAttempt(SUCCEEDED);
  expect(listSentIds()).toEqual(requestIds.slice(0, 2));
});

it('sends requests with different ordering keys in parallel', () => {
  const { enqueueRequest, listSentIds } = startQueue();
  const requestIds = [enqueueRequest('first'), enqueueRequest('second')];
  expect(listSentIds()).toEqual(requestIds);
});

it('continues with the next request after one fails', async () => {
  const { enqueueRequest, finishLastAttempt, listSentIds } = startQueue();
  const requestIds = [enqueueRequest(), enqueueRequest()];
  await finishLastAttempt(FAILED);
  expect(listSentIds()).toEqual(requestIds);
});

it('holds a request until the phone is online', () => {
  const { store, enqueueRequest, listSentIds } = startQueue();
  store.setTransientState({ isOnline: false });
  const requestId = enqueueRequest();
  expect(listSentIds()).toEqual([]);
  store.setTransientState({ isOnline: true });
  expect(listSentIds()).toEqual([requestId]);
});

it('sends an unanswered request again with the same idempotency key', async () => {
  const { enqueueRequest, finishLastAttempt, listSentIds } = startQueue();
  const requestId = enqueueRequest();
  await finishLastAttempt({ status: 'unreachable' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(listSentIds()).toEqual([requestId, requestId]);
});

it('sends a persisted request after a restart', () => {
  const { device, enqueueRequest } = startQueue();
  const requestId = enqueueRequest();
  expect(startQueue({ disk: device.disk }).listSentIds()).toEqual([requestId]);
});

it("never sends one user's request while another user is signed in", () => {
  const { store, enqueueRequest, listSentIds } = startQueue();
  store.setTransientState({ isOnline: false });
  enqueueRequest();
  store.saveValue('account', buildAccount({ userId: crypto.randomUUID() }));
  store.setTransientState({ isOnline: true });
  expect(listSentIds()).toEqual([]);
});

it('aborts a removed request without starting its removed successor', () => {
  const { queue, attempts, enqueueRequest } = startQueue();
  enqueueRequest();
  enqueueRequest();
  queue.removeRequests(() => true);
  expect(attempts.map(({ signal }) => signal.aborted)).toEqual([true]);
});

it('marks a request as failed when its handler throws', async () => {
  const { store, attempts, enqueueRequest } = startQueue();
  const requestId = enqueueRequest();
  attempts[0].reject(new Error('Unexpected'));
  await jest.advanceTimersByTimeAsync(0);
  expect(store.getState().queuedRequests.get(requestId).failure.code).toBe('internal');
});

it('holds a retried request while a later one with its ordering key is being sent', async () => {
  const { queue, enqueueRequest, finishLastAttempt, listSentIds } = startQueue();
  const requestIds = [enqueueRequest(), enqueueRequest()];
  await finishLastAttempt(FAILED);
  queue.retryRequest(requestIds[0]);
  expect(listSentIds()).toEqual(requestIds);
});
