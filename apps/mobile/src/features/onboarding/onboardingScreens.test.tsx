import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { selectActiveBrand } from '../../store/selectors.ts';

async function openWelcome(currentTime = '2027-01-18T09:41') {
  const context = createTestRuntime({ seed: { profile: null, brands: [] } });
  context.device.system.clock.setCurrentTime(currentTime);
  await renderApp(context.runtime);
  return context;
}

const pressOption = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const typeTopics = async (text) => fireEvent.changeText(await screen.findByLabelText('Your topics'), text);

async function advanceToTopics() {
  await pressButton('Get started');
  await pressOption('radio', 'Fitness');
  await pressButton('Continue with Fitness');
}

async function advanceToFrequency() {
  await advanceToTopics();
  await typeTopics('Barbell basics');
  await pressButton('Continue');
}

async function advanceToFirstWeek() {
  await advanceToFrequency();
  await pressButton('More posts');
  await pressOption('checkbox', 'TikTok');
  await pressButton('Continue');
  await pressOption('radio', /Before editing/);
  await pressButton('Build my week');
}

async function finishOnboarding() {
  await advanceToFirstWeek();
  await pressButton('Start my week');
  await screen.findByRole('heading', { name: 'Today' });
}

it('saves the answers in the profile', async () => {
  const { store } = await openWelcome();
  await finishOnboarding();
  expect(store.getState().profile).toMatchObject({
    postsPerWeek: 6,
    platforms: ['instagram', 'youtube'],
    blockedStage: 'editing',
  });
});

it('saves the niche and topics in the default brand', async () => {
  const { store } = await openWelcome();
  await finishOnboarding();
  expect(selectActiveBrand(store.getState())).toMatchObject({ niche: 'fitness', topics: 'Barbell basics' });
});

it('shows a full first week on a Friday night', async () => {
  await openWelcome('2027-01-22T22:00');
  await advanceToFirstWeek();
  expect(await screen.findAllByText(/sec · 6:00 PM/)).toHaveLength(6);
});

it('continues while the speech model of the device language downloads', async () => {
  const { device } = await openWelcome();
  device.system.deviceLocale = 'de-DE';
  device.audio.speechModelStatus = 'downloadable';
  const installSpeechModel = jest
    .spyOn(device.services.speechTranscriber, 'installSpeechModel')
    .mockReturnValue(new Promise(jest.fn()));
  await advanceToTopics();
  expect(installSpeechModel).toHaveBeenCalledWith('de-DE');
});

it('reports a failed speech model download', async () => {
  const { device } = await openWelcome();
  const error = new Error('download failed');
  device.audio.speechModelStatus = 'downloadable';
  jest.spyOn(device.services.speechTranscriber, 'installSpeechModel').mockRejectedValue(error);
  await advanceToTopics();
  await waitFor(() => expect(device.system.reportedErrors).toEqual([error]));
});

it('appends a suggestion to the typed topics', async () => {
  await openWelcome();
  await advanceToTopics();
  await typeTopics('Barbell basics');
  await pressButton('Add Protein');
  expect(await screen.findByDisplayValue('Barbell basics, Protein')).toBeOnTheScreen();
});

it('keeps typed topics after going back', async () => {
  await openWelcome();
  await advanceToTopics();
  await typeTopics('Barbell basics');
  await pressButton('Back');
  await pressButton('Continue with Fitness');
  expect(await screen.findByDisplayValue('Barbell basics')).toBeOnTheScreen();
});

it('says by how much the topics are too long', async () => {
  await openWelcome();
  await advanceToTopics();
  await typeTopics('a'.repeat(312));
  expect(await screen.findByText(/12 characters too long/)).toBeOnTheScreen();
});

it('requires a platform', async () => {
  await openWelcome();
  await advanceToFrequency();
  for (const name of ['TikTok', 'Reels', 'Shorts']) await pressOption('checkbox', name);
  expect(await screen.findByRole('button', { name: 'Pick at least one platform' })).toBeDisabled();
});
