import { screen } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { advanceTime, BEAT_TEXTS, findTakeRow, setUpFilming, startRecording } from './support/setUpFilming.ts';

jest.useFakeTimers();

it('scrolls at 150 words a minute while it records', async () => {
  await setUpFilming();
  await startRecording();
  // The third beat starts after 18 words, which take 7.2 s.
  await advanceTime(7000);
  expect(screen.getByLabelText('Beat 2 of 5')).toBeOnTheScreen();
  await advanceTime(400);
  expect(screen.getByLabelText('Beat 3 of 5')).toBeOnTheScreen();
});

it('shows a recorded take in the take list', async () => {
  const { filmTake } = await setUpFilming();
  await filmTake([BEAT_TEXTS[0]]);
  expect(await findTakeRow(/^Take 1, 0:02/)).toBeChecked();
});

describe('after a take at about 195 words a minute', () => {
  async function filmWholeScript() {
    const context = await setUpFilming();
    await context.filmTake(BEAT_TEXTS);
    await findTakeRow(/All 5 beats/);
    return context;
  }

  it('sets the speed to that rate', async () => {
    await filmWholeScript();
    await pressButton('New take');
    expect(await screen.findByText('195', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('gives the 50-word script a running time of 15 s in the editor', async () => {
    const { runtime, reference } = await filmWholeScript();
    runtime.navigation.navigate('ScriptEditor', reference);
    expect(await screen.findByText('0:15')).toBeOnTheScreen();
  });
});
