import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildScriptedIdea } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { stubGeneration } from '../../../test/stubGeneration.ts';
import { requestScript } from '../scripts/requestScript.ts';
import { requestGeneration, retryGeneration } from './requestGeneration.ts';

function setUpQueue() {
  const { idea, videoHook } = buildScriptedIdea();
  const context = createTestRuntime({ seed: { ideas: [idea], account: buildAccount() } });
  const requestDeck = () => requestGeneration(context.runtime, { type: 'generateVideoHooks', ideaId: idea.id });
  const listQueuedRequests = () => [...context.store.getState().queuedRequests.values()];

  async function createFailedRequest(code) {
    await requestDeck();
    const [request] = listQueuedRequests();
    context.store.saveRecord('queuedRequests', { ...request, failure: { code, message: code } });
    return request.id;
  }
  return { ...context, idea, videoHook, requestDeck, listQueuedRequests, createFailedRequest };
}

it('queues one request for a double tap', async () => {
  const { requestDeck, listQueuedRequests } = setUpQueue();
  await Promise.all([requestDeck(), requestDeck()]);
  expect(listQueuedRequests()).toHaveLength(1);
});

it('resolves a repeated script request to the same script id', async () => {
  const { runtime, idea, videoHook, listQueuedRequests } = setUpQueue();
  const submitSetup = () =>
    requestScript(runtime, { ideaId: idea.id, videoHookId: videoHook.id }, { tone: 'hype', lengthSeconds: 15 });
  const scriptIds = await Promise.all([submitSetup(), submitSetup()]);
  const [{ payload }] = listQueuedRequests();
  expect(scriptIds).toEqual([payload.scriptId, payload.scriptId]);
});

it('sends a request once after a restart, with its original idempotency key', async () => {
  const { device, requestDeck, listQueuedRequests } = setUpQueue();
  await requestDeck();
  const [{ id: idempotencyKey }] = listQueuedRequests();

  const { runtime, store, api } = createTestRuntime({ disk: device.disk });
  stubGeneration(api);
  const stopSending = runtime.requestQueue.startSending();
  await waitFor(() => expect(store.getState().queuedRequests.size).toBe(0));
  stopSending();
  expect(api.listRequests(generateVideoHooksRoute)).toMatchObject([{ body: { idempotencyKey } }]);
});

it('replaces a failed request for the same target', async () => {
  const { requestDeck, createFailedRequest, listQueuedRequests } = setUpQueue();
  await createFailedRequest('generationFailed');
  await requestDeck();
  expect(listQueuedRequests()).toMatchObject([{ failure: null }]);
});

it('retries with the same idempotency key', async () => {
  const { runtime, createFailedRequest, listQueuedRequests } = setUpQueue();
  const requestId = await createFailedRequest('generationFailed');
  await retryGeneration(runtime, requestId);
  expect(listQueuedRequests()).toMatchObject([{ id: requestId, failure: null }]);
});

it('retries with a new idempotency key when the old one has expired', async () => {
  const { runtime, createFailedRequest, listQueuedRequests } = setUpQueue();
  const requestId = await createFailedRequest('conflict');
  await retryGeneration(runtime, requestId);
  expect(listQueuedRequests()).toMatchObject([{ id: expect.not.stringContaining(requestId), failure: null }]);
});
