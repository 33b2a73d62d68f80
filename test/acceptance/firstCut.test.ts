import { screen } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { BEAT_TEXTS, findTakeRow, MEDIA_TASK_TIMEOUT, setUpFilming, waitForCut } from './support/setUpFilming.ts';

jest.useFakeTimers();

/** The take lasts 3.25 s: five words and two pauses of a second. */
async function filmTakeWithPauses() {
  const context = await setUpFilming({ beatCount: 1 });
  await context.filmTake(['Stop stretching', 'before you lift.']);
  await findTakeRow(/The whole script/);
  return context;
}

async function exportFirstCut() {
  await pressButton('Make First Cut');
  await waitForCut();
  await pressButton('Export');
  await screen.findByRole('heading', { name: 'Ready to post' }, MEDIA_TASK_TIMEOUT);
}

it('exports a video that is shorter than the take by its pauses', async () => {
  const { readIdea } = await filmTakeWithPauses();
  await exportFirstCut();
  const { durationMs } = readIdea().cuts[0].exports[0];
  expect(durationMs).toBeGreaterThan(1250);
  expect(durationMs).toBeLessThan(1750);
});

it('burns in the beat’s on-screen text and a caption for each word', async () => {
  const { device } = await filmTakeWithPauses();
  await exportFirstCut();
  expect(device.composition.renderedPlans[0].overlays).toHaveLength(1 + BEAT_TEXTS[0].split(' ').length);
});

it('reuses the transcript of the take list', async () => {
  const { runtime } = await filmTakeWithPauses();
  const transcribeFile = jest.spyOn(runtime.services.speechTranscriber, 'transcribeFile');
  await pressButton('Make First Cut');
  await waitForCut();
  expect(transcribeFile).not.toHaveBeenCalled();
});

it('says why no pauses were cut when the voice does not stand out from the background', async () => {
  const { device } = await filmTakeWithPauses();
  device.composition.noiseAmplitude = 0.08;
  await pressButton('Make First Cut');
  await waitForCut();
  expect(screen.getByText('No pauses cut')).toBeOnTheScreen();
});

it('says that the video of a cut was removed', async () => {
  const { runtime, device, readIdea } = await filmTakeWithPauses();
  await pressButton('Make First Cut');
  await waitForCut();
  await pressButton('Back');
  const { id: ideaId, takes, cuts } = readIdea();
  device.disk.files.delete(takes[0].videoPath);
  runtime.navigation.navigate('FirstCut', { ideaId, cutId: cuts[0].id });
  expect(await screen.findByRole('heading', { name: 'This video was removed' })).toBeOnTheScreen();
});
