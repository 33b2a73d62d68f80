import { screen, waitFor } from '@testing-library/react-native';
import { requestRewrite } from '../../apps/mobile/src/operations/scripts/requestScript.ts';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildScriptedIdea } from '../../dev/fakes/records/buildScript.ts';
import { listGenerationRequests } from './support/listGenerationRequests.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone } = setUpServerProcess();
const { idea, script } = buildScriptedIdea();
const seed = { ideas: [idea] };
const scriptReference = { ideaId: idea.id, scriptId: script.id };

async function openEditorAndExhaustQuota({ runtime, store }) {
  const app = await renderApp(runtime, 'ScriptEditor', scriptReference);
  for (let generationCount = 0; generationCount < 10; generationCount += 1) {
    await requestRewrite(runtime, scriptReference, 'rebuild');
    await waitFor(() => expect(store.getState().queuedRequests.size).toBe(0));
  }
  return app;
}

it('shows the limit message and a full usage meter on Rebuild after ten generations', async () => {
  await openEditorAndExhaustQuota(await createPhone({ seed, tier: 'free' }));
  await pressButton('Rebuild');
  await screen.findByText(/That was your last\sfree generation/);
  expect(screen.getByText('10/10')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '10 of 10 generations used' })).toBeOnTheScreen();
});

it('shows the limit when the server refuses a phone whose count is outdated', async () => {
  const outdatedPhone = await createPhone({ seed, tier: 'free' });
  const { account, system } = outdatedPhone.device;
  const { unmount } = await openEditorAndExhaustQuota(
    await createPhone({ seed, tier: 'free', appleUserId: account.appleUserId }),
  );
  await unmount();

  system.isOnline.setValue(false);
  await renderApp(outdatedPhone.runtime, 'ScriptEditor', scriptReference);
  await pressButton('Rebuild');
  await screen.findByText('Offline — queued');
  system.isOnline.setValue(true);
  await screen.findByText('10/10');
  expect(listGenerationRequests(outdatedPhone)).toHaveLength(1);
});
