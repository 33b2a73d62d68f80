import { screen } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildBrand } from '../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { listGenerationRequests } from './support/listGenerationRequests.ts';
import { recordMemo } from './support/recordMemo.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const SUMMARY = 'Stop stretching before you lift. Dana does three ramp-up sets instead.';
const { createPhone, callServer } = setUpServerProcess();

async function turnMemoIntoScript() {
  const seed = {
    brands: [buildBrand({ voiceSamples: ['Honestly, my landlord never answers.'] })],
    ideas: [buildIdea({ transcript: 'My divorce is final.', summary: 'My divorce is final.' })],
  };
  const phone = await createPhone({ tier: 'free', seed });
  await renderApp(phone.runtime);
  await recordMemo(phone.device, `Is this recording? ${SUMMARY} Oh, remind me to call my therapist.`);
  for (const label of ['Save idea', 'Build hooks', 'Keep', 'Script it', 'Write my script']) await pressButton(label);
  await screen.findByLabelText('Beat 1 text');
  return phone;
}

it('sends the distilled idea and no other sentence of a transcript or voice sample', async () => {
  const phone = await turnMemoIntoScript();
  expect(listGenerationRequests(phone).map(({ summary }) => summary)).toEqual([SUMMARY, SUMMARY]);
  expect(JSON.stringify(phone.sentRequests)).not.toMatch(/recording|therapist|landlord|divorce/);
});

it('leaves no idea text in the server’s log', async () => {
  await turnMemoIntoScript();
  const log = (await callServer('getLogLines')).join();
  expect(log).toContain('/v1/generations/scripts');
  expect(log).not.toMatch(/stretching|Dana|ramp-up/);
});
