import { fireEvent, screen } from '@testing-library/react-native';
import { buildFilmedIdea, buildTake, buildTranscript } from '../../../../../dev/fakes/records/buildTake.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { expectBrandPaywall, moveToReadOnlyBrand } from '../../../test/moveToReadOnlyBrand.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

/** Opens a list of two takes. Take 1 is selected, and has a reshoot of its second beat. */
async function openReadOnlyTakes() {
  const { idea, script, take } = buildFilmedIdea();
  const takes = [
    { ...take, transcript: buildTranscript() },
    buildTake(script, { takeNumber: 2, transcript: buildTranscript() }),
    buildTake(script, { reshootTarget: { originalTakeId: take.id, beatIndex: 1 } }),
  ];
  const { runtime, store, device } = createTestRuntime({ seed: { ideas: [{ ...idea, takes }] } });
  device.disk.files.set(take.videoPath, new Uint8Array(1));
  moveToReadOnlyBrand(store, idea.id);
  await renderApp(runtime, 'Takes', { ideaId: idea.id, scriptId: script.id });
  await screen.findByText('Read-only on Pro');
  return { device, take, readScript: () => store.getState().ideas.get(idea.id).scripts[0] };
}

it('shows another take without saving the selection', async () => {
  const { take, readScript } = await openReadOnlyTakes();
  await fireEvent.press(screen.getByRole('radio', { name: /^Take 2/ }));
  expect(screen.getByRole('radio', { name: /^Take 2/ })).toBeChecked();
  expect(readScript().selectedTakeId).toBe(take.id);
});

it.each(['New take', 'Make First Cut'])('shows the paywall for %s', async (buttonName) => {
  await openReadOnlyTakes();
  await pressButton(buttonName);
  await expectBrandPaywall();
});

it('shows the paywall for an import', async () => {
  const { device } = await openReadOnlyTakes();
  device.system.dialogAnswers.menuLabel = 'Import from Photos';
  await pressButton('More');
  await expectBrandPaywall();
});

it.each([
  ['button', 'Reshoot beat 1'],
  ['radio', 'Reshoot 1 of beat 2'],
])('shows the paywall for the %s %s', async (role, name) => {
  await openReadOnlyTakes();
  await pressButton('Reshoot a beat');
  await fireEvent.press(await screen.findByRole(role, { name }));
  await expectBrandPaywall();
});
