import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { listGenerationRequests } from './support/listGenerationRequests.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone } = setUpServerProcess();
const idea = buildIdea();

async function queueVideoHooksAndClose({ runtime }) {
  const { unmount } = await renderApp(runtime, 'IdeaDetail', { ideaId: idea.id });
  await pressButton('Build hooks');
  await screen.findByText('Offline — queued');
  await unmount();
}

async function restartAndOpenDeck({ device }) {
  const phone = await createPhone({ disk: device.disk });
  await renderApp(phone.runtime, 'VideoHookDeck', { ideaId: idea.id });
  await screen.findByText('1 of 9');
  await waitFor(() => expect(phone.store.getState().queuedRequests.size).toBe(0));
  const { ideas, account } = phone.store.getState();
  return {
    requestCount: listGenerationRequests(phone).length,
    videoHookCount: ideas.get(idea.id).videoHooks.length,
    generationCount: account.generationUsage.generationCount,
  };
}

it('completes a generation that was queued offline once after a restart', async () => {
  const phone = await createPhone({ tier: 'free', seed: { ideas: [idea] } });
  phone.device.system.isOnline.setValue(false);
  await queueVideoHooksAndClose(phone);
  expect(await restartAndOpenDeck(phone)).toEqual({ requestCount: 1, videoHookCount: 9, generationCount: 1 });
});

it('charges once when the response was lost before the restart', async () => {
  const phone = await createPhone({ tier: 'free', seed: { ideas: [idea] } });
  const { nodeFetch } = globalThis;
  const fetchSpy = jest.spyOn(globalThis, 'nodeFetch').mockImplementation(async (url, init) => {
    const response = await nodeFetch(url, init);
    if (url.includes('/v1/generations/') && response.ok) throw new TypeError('Network request failed');
    return response;
  });
  await queueVideoHooksAndClose(phone);
  fetchSpy.mockRestore();
  expect(await restartAndOpenDeck(phone)).toEqual({ requestCount: 1, videoHookCount: 9, generationCount: 1 });
});
