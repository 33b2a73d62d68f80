import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { listGenerationRequests } from './support/listGenerationRequests.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone } = setUpServerProcess();
const idea = buildIdea();

async function buildVideoHooksSignedOut() {
  const phone = await createPhone({ seed: { ideas: [idea] } });
  await renderApp(phone.runtime, 'IdeaDetail', { ideaId: idea.id });
  await pressButton('Build hooks');
  return phone;
}

it('names the AI provider before it sends the idea', async () => {
  const phone = await buildVideoHooksSignedOut();
  await screen.findByText(/Anthropic/);
  expect(listGenerationRequests(phone)).toEqual([]);
});

it('loads nine video hooks of distinct types after sign-in', async () => {
  const { store } = await buildVideoHooksSignedOut();
  await pressButton('Sign in with Apple');
  await screen.findByText('1 of 9');
  const { videoHooks } = store.getState().ideas.get(idea.id);
  expect(videoHooks.map(({ type }) => type).sort()).toEqual([...videoHookTypeSchema.options].sort());
});
