import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCutTimeline } from '../../apps/mobile/src/domain/buildCutTimeline.ts';
import { readCutAnalysis } from '../../apps/mobile/src/operations/first-cut/readCutAnalysis.ts';
import { startBeatReshoot } from '../../apps/mobile/src/operations/takes/startBeatReshoot.ts';
import { createCutFixture } from '../../apps/mobile/test/createCutFixture.ts';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { BEAT_TEXTS, findTakeRow, setUpFilming, waitForCut } from './support/setUpFilming.ts';

const [FIRST_BEAT, SECOND_BEAT, THIRD_BEAT] = BEAT_TEXTS;
const MISSPOKEN_SECOND_BEAT = SECOND_BEAT.replace('muscles', 'mussels');

jest.useFakeTimers();

const removePunctuation = (text) => text.replace(/[.,]/g, '');

async function setUpTake(phrases) {
  const context = await setUpFilming({ beatCount: 3 });
  await pressButton('Use the rear camera');
  await context.filmTake(phrases);
  await findTakeRow(/beat/);

  async function expectCaptions(...expectedPhrases) {
    const idea = context.readIdea();
    const [cut] = idea.cuts;
    const { wordsByTakeId } = await readCutAnalysis(context.runtime.services.files, cut.takeAnalyses);
    const captions = buildCutTimeline(idea, cut, wordsByTakeId).captionCues.map(({ spokenText }) => spokenText);
    expect(removePunctuation(captions.join(' '))).toBe(removePunctuation(expectedPhrases.join(' ')));
  }

  async function filmReshoot(phrase) {
    await context.filmTake([phrase]);
    await waitForCut();
  }

  return { ...context, expectCaptions, filmReshoot };
}

/** Ends on the cut, with the second beat reshot from the take list. */
async function setUpReshotCut(phrases = [FIRST_BEAT, MISSPOKEN_SECOND_BEAT, THIRD_BEAT]) {
  const context = await setUpTake(phrases);
  await pressButton('Reshoot a beat');
  await pressButton('Reshoot beat 2');
  await context.filmReshoot(SECOND_BEAT);
  return context;
}

describe('beat coverage', () => {
  it.each([
    ['All 3 beats', [FIRST_BEAT, SECOND_BEAT, THIRD_BEAT]],
    ['Stopped at beat 3', [FIRST_BEAT, SECOND_BEAT, 'Do three ramp-up']],
    ['Skipped beat 2', [FIRST_BEAT, THIRD_BEAT]],
    ['Said “six”, not “three”', [FIRST_BEAT, SECOND_BEAT, THIRD_BEAT.replace('three', 'six')]],
  ])('says %s right after the take', async (expectedText, phrases) => {
    await setUpTake(phrases);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('suggests the complete take over a newer, incomplete one', async () => {
    const { filmTake } = await setUpTake([FIRST_BEAT, SECOND_BEAT, THIRD_BEAT]);
    await pressButton('New take');
    await filmTake([FIRST_BEAT]);
    expect(await findTakeRow(/^Take 1,.*Best take$/)).toBeOnTheScreen();
  });
});

describe('reshooting a beat', () => {
  it('shows only that beat, on the camera of the original', async () => {
    const { device } = await setUpTake([FIRST_BEAT]);
    await pressButton('Reshoot a beat');
    await pressButton('Reshoot beat 2');
    expect(await screen.findByLabelText('Beat 1 of 1')).toHaveAccessibilityValue({ text: SECOND_BEAT });
    expect(device.camera.facing).toBe('back');
  });

  it('puts it in place of the original, with continuous captions', async () => {
    const { readIdea, expectCaptions } = await setUpReshotCut();
    const { cuts, takes } = readIdea();
    expect(cuts[0].clips.map(({ takeId }) => takeId)).toEqual([takes[0].id, takes[1].id, takes[0].id]);
    await expectCaptions(FIRST_BEAT, SECOND_BEAT, THIRD_BEAT);
  });

  it('starts from a word of the cut', async () => {
    const { filmReshoot, expectCaptions } = await setUpTake([FIRST_BEAT, MISSPOKEN_SECOND_BEAT]);
    await pressButton('Make First Cut');
    await waitForCut();
    await pressButton('Words');
    await pressButton('mussels');
    await pressButton('Reshoot');
    await filmReshoot(SECOND_BEAT);
    await expectCaptions(FIRST_BEAT, SECOND_BEAT);
  });

  it('releases the cut’s player while the camera is open', async () => {
    const { runtime, reference } = await createCutFixture();
    await renderApp(runtime, 'FirstCut', reference);
    await waitForCut();
    startBeatReshoot(runtime, { ...reference, beatIndex: 1 });
    await screen.findByRole('button', { name: 'Start recording' });
    expect(screen.queryByTestId('cut-player', { includeHiddenElements: true })).toBeNull();
  });

  it('completes a take that stopped early, beat by beat', async () => {
    const { runtime, readIdea, filmReshoot, expectCaptions } = await setUpReshotCut([FIRST_BEAT]);
    startBeatReshoot(runtime, { ideaId: readIdea().id, cutId: readIdea().cuts[0].id, beatIndex: 2 });
    await filmReshoot(THIRD_BEAT);
    await expectCaptions(FIRST_BEAT, SECOND_BEAT, THIRD_BEAT);
  });

  it('is undone by Undo', async () => {
    const { expectCaptions } = await setUpReshotCut();
    await pressButton('Undo');
    await expectCaptions(FIRST_BEAT, MISSPOKEN_SECOND_BEAT, THIRD_BEAT);
  });

  it('can later be exchanged for the original, and back', async () => {
    const { expectCaptions } = await setUpReshotCut();
    await pressButton('Back');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Original of beat 2' }));
    await screen.findByRole('radio', { name: 'Original of beat 2', checked: true });
    await expectCaptions(FIRST_BEAT, MISSPOKEN_SECOND_BEAT, THIRD_BEAT);
    await fireEvent.press(screen.getByRole('radio', { name: 'Reshoot 1 of beat 2' }));
    await waitForCut();
    await expectCaptions(FIRST_BEAT, SECOND_BEAT, THIRD_BEAT);
  });

  it('asks before deleting a reshoot that the cut uses, and returns to the original', async () => {
    const { device, readIdea, expectCaptions } = await setUpReshotCut();
    await pressButton('Back');
    device.system.dialogAnswers.isConfirmed = true;
    await pressButton('Delete Reshoot 1 of beat 2');
    await waitFor(() => expect(readIdea().takes).toHaveLength(1));
    expect(device.system.shownDialogs).toMatchObject([{ title: 'Delete Reshoot 1?' }]);
    await expectCaptions(FIRST_BEAT, MISSPOKEN_SECOND_BEAT, THIRD_BEAT);
  });
});
