import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildFilmedIdea, buildTake } from '../../../../../dev/fakes/records/buildTake.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

/** Opens a list of two takes, with Take 1 selected. */
async function openTakes(secondTakeOverrides = {}) {
  const { idea, script, take } = buildFilmedIdea();
  const secondTake = buildTake(script, { takeNumber: 2, videoPath: 'documents/second.mov', ...secondTakeOverrides });
  const context = createTestRuntime({ seed: { ideas: [{ ...idea, takes: [take, secondTake] }] } });
  for (const { videoPath } of [take, secondTake]) context.device.disk.files.set(videoPath, new Uint8Array(1));
  await renderApp(context.runtime, 'Takes', { ideaId: idea.id, scriptId: script.id });
  return { ...context, secondTake, readIdea: () => context.store.getState().ideas.get(idea.id) };
}

const selectSecondTake = async () => fireEvent.press(await screen.findByRole('radio', { name: /^Take 2/ }));

async function chooseMenuItem(device, label) {
  device.system.dialogAnswers.menuLabel = label;
  await pressButton('More');
}

async function importVideo(device) {
  device.disk.files.set('cache/picked.mp4', new Uint8Array(1));
  device.sharing.pickedVideoPath = 'cache/picked.mp4';
  await chooseMenuItem(device, 'Import from Photos');
}

it('plays the selected take from the current app container', async () => {
  const { device } = await openTakes();
  device.disk.getUriPrefix = () => 'file:///updated-container';
  await selectSecondTake();
  await pressButton('Play');
  expect(device.camera.videoPlayerProps).toMatchObject({
    videoUri: 'file:///updated-container#documents/second.mov',
    isPlaying: true,
  });
});

it('offers Play again when playback ends', async () => {
  const { device } = await openTakes();
  await pressButton('Play');
  await act(async () => device.camera.videoPlayerProps.onPlaybackEnd());
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('seeks with the scrubber', async () => {
  await openTakes();
  await fireEvent(await screen.findByLabelText('Playback position'), 'valueChange', 7000);
  expect(await screen.findByText('0:07')).toBeOnTheScreen();
});

it('releases the player before a new take', async () => {
  const { device } = await openTakes();
  await pressButton('New take');
  await screen.findByRole('button', { name: 'Start recording' });
  expect(device.camera.videoPlayerProps).toBeNull();
});

it('makes the First Cut from the selected take', async () => {
  const { secondTake, readIdea } = await openTakes();
  await selectSecondTake();
  await pressButton('Make First Cut');
  await waitFor(() => expect(readIdea().cuts).toMatchObject([{ clips: [{ takeId: secondTake.id }] }]));
});

it('offers no First Cut for a take without sound', async () => {
  await openTakes({ hasAudio: false });
  await selectSecondTake();
  expect(screen.queryByRole('button', { name: 'Make First Cut' })).toBeNull();
});

it('says that the video of a take was removed, and offers no First Cut', async () => {
  const { device, secondTake } = await openTakes();
  device.disk.files.delete(secondTake.videoPath);
  await selectSecondTake();
  await screen.findByText('This video was removed');
  expect(screen.queryByRole('button', { name: 'Make First Cut' })).toBeNull();
});

it('says why a take could not be checked against the script', async () => {
  const { device } = await openTakes();
  device.audio.transcriptionResult = { status: 'unavailable', reason: 'unsupportedLocale' };
  await selectSecondTake();
  expect(await screen.findByText('Your iPhone can’t check takes in this language yet.')).toBeOnTheScreen();
});

it('checks a take again on request', async () => {
  const { device } = await openTakes();
  device.audio.transcriptionResult = { status: 'unavailable', reason: 'modelNotInstalled' };
  await selectSecondTake();
  await screen.findByText('Go online once to check takes against your script.');
  device.audio.setSpokenText('Stop stretching before you lift.');
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: 'Reshoot a beat' })).toBeOnTheScreen();
});

it('adds and selects a video from Photos', async () => {
  const { device } = await openTakes();
  await importVideo(device);
  expect(await screen.findByRole('radio', { name: /^Take 3, 0:12, Imported/ })).toBeChecked();
});

it('explains that an imported video is too long', async () => {
  const { device } = await openTakes();
  device.composition.videoMetadata.durationMs = 11 * 60_000;
  await importVideo(device);
  expect(await screen.findByText('That video is too long')).toBeOnTheScreen();
});

it('shows the empty state after the last take is deleted', async () => {
  const { device } = await openTakes();
  await chooseMenuItem(device, 'Delete Take 1');
  await screen.findByRole('radio', { name: /^Take 2/, checked: true });
  await chooseMenuItem(device, 'Delete Take 2');
  expect(await screen.findByText('No takes yet')).toBeOnTheScreen();
});

it('renders only some of 200 takes', async () => {
  const { idea, script } = buildFilmedIdea();
  idea.takes = Array.from({ length: 200 }, (_, index) => buildTake(script, { takeNumber: index + 1 }));
  const { runtime } = createTestRuntime({ seed: { ideas: [idea] } });
  await renderApp(runtime, 'Takes', { ideaId: idea.id, scriptId: script.id });
  expect((await screen.findAllByRole('radio')).length).toBeLessThan(30);
});
