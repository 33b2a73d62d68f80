import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildVideoHook } from '../../dev/fakes/records/buildScript.ts';
import { listGenerationRequests } from './support/listGenerationRequests.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone } = setUpServerProcess();

it('shows beats of 75 words, within 20%, for a 30-second Teacher script', async () => {
  const videoHook = buildVideoHook();
  const idea = buildIdea({ videoHooks: [videoHook] });
  const phone = await createPhone({ tier: 'free', seed: { ideas: [idea] } });
  await renderApp(phone.runtime, 'ScriptSetup', { ideaId: idea.id, videoHookId: videoHook.id });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Teacher' }));
  await fireEvent.press(screen.getByRole('radio', { name: '30 seconds' }));
  await pressButton('Write my script');

  const beatFields = await screen.findAllByLabelText(/^Beat \d+ text$/);
  const wordCount = beatFields.flatMap((field) => field.props.value.split(' ')).length;
  expect(listGenerationRequests(phone)).toMatchObject([{ tone: 'teacher', lengthSeconds: 30 }]);
  expect(wordCount).toBeGreaterThanOrEqual(60);
  expect(wordCount).toBeLessThanOrEqual(90);
});
