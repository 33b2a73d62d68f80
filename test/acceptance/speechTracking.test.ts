import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { advanceTime, BEAT_TEXTS, findTakeRow, setUpFilming, startRecording } from './support/setUpFilming.ts';

/** At the set speed, the third beat is then being read. */
const THIRD_BEAT_MS = 9000;
const SCROLL_DURATION_MS = 400;
const UNSCRIPTED_SPEECH = Array(25).fill('banana').join(' ');

jest.useFakeTimers();

async function startTrackedTake({ settings, liveRecognitionFailure = null } = {}) {
  const { device } = await setUpFilming({ settings });
  device.audio.liveRecognitionFailure = liveRecognitionFailure;
  await fireEvent.press(await screen.findByRole('radio', { name: 'Follow voice' }));
  await startRecording();

  async function speakText(...phrases) {
    await act(async () => device.audio.liveRecognition.emitSpeech(phrases.join(' ')));
    await advanceTime(SCROLL_DURATION_MS);
  }
  return { device, speakText };
}

const expectBeat = (beatNumber) => expect(screen.getByLabelText(`Beat ${beatNumber} of 5`)).toBeOnTheScreen();

it('does not listen at the default, the set speed', async () => {
  const { device } = await setUpFilming();
  await startRecording();
  expect(device.audio.liveRecognition).toBeNull();
});

it('follows the speaker, and waits through an ad-lib and a pause', async () => {
  const { speakText } = await startTrackedTake();
  await speakText(BEAT_TEXTS[0], 'I know that sounds odd but hear me out because it took me years to learn it');
  await advanceTime(THIRD_BEAT_MS);
  expectBeat(2);
});

it('goes back when a sentence is restarted', async () => {
  const { speakText } = await startTrackedTake();
  await speakText(BEAT_TEXTS[0], BEAT_TEXTS[1]);
  expectBeat(3);
  await speakText('Long holds tell');
  expectBeat(2);
});

it('catches up after a skipped line', async () => {
  const { speakText } = await startTrackedTake();
  await speakText(BEAT_TEXTS[0], 'Do three ramp up');
  expectBeat(3);
});

it('ignores speech while the script is paused', async () => {
  const { speakText } = await startTrackedTake();
  await pressButton('Pause script');
  await speakText(BEAT_TEXTS[0], BEAT_TEXTS[1]);
  expectBeat(1);
});

it('follows from where the user rewinds to', async () => {
  const { speakText } = await startTrackedTake();
  await speakText(BEAT_TEXTS[0], BEAT_TEXTS[1]);
  await pressButton('Back one beat');
  await speakText('okay');
  expectBeat(2);
});

it('advances Cue Notes when a beat has been said', async () => {
  const { speakText } = await startTrackedTake({ settings: { mode: 'cueNotes' } });
  await speakText(BEAT_TEXTS[0]);
  expect(screen.getByRole('heading', { name: 'Hold a toe touch' })).toBeOnTheScreen();
});

it('stops listening when the take ends', async () => {
  const { device } = await startTrackedTake();
  await pressButton('Stop recording');
  await findTakeRow(/^Take 1/);
  expect(device.audio.liveRecognition).toBeNull();
});

it.each([
  ['is unavailable', { liveRecognitionFailure: 'unsupportedLocale' }, () => undefined],
  ['stops', {}, ({ audio }) => audio.liveRecognition.stopRecognition()],
  ['hears nothing', {}, () => jest.advanceTimersByTime(8000)],
])('keeps recording at the set speed, and says so, when recognition %s', async (_name, options, causeFailure) => {
  const { device } = await startTrackedTake(options);
  await act(async () => causeFailure(device));
  await advanceTime(THIRD_BEAT_MS);
  expect(screen.getByText('Switched to set speed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  expectBeat(3);
});

it('changes to the set speed when the recognizer hears only the countdown', async () => {
  const { device } = await setUpFilming({ settings: { isSpeechTrackingEnabled: true } });
  await pressButton('Start recording');
  await act(async () => device.audio.liveRecognition.emitSpeech('here we go'));
  for (let second = 0; second < 3; second += 1) await advanceTime(1000);
  await advanceTime(8000);
  expect(screen.getByText('Follow voice couldn’t hear you.')).toBeOnTheScreen();
});

it('follows again after a long ad-lib', async () => {
  const { speakText } = await startTrackedTake();
  await speakText(BEAT_TEXTS[0], UNSCRIPTED_SPEECH, BEAT_TEXTS[1]);
  expectBeat(3);
});

it('says how to move the text only while it stands still', async () => {
  const { speakText } = await startTrackedTake();
  await speakText(BEAT_TEXTS[0]);
  await advanceTime(4000);
  expect(screen.getByText('Stuck? Drag the text up')).toBeOnTheScreen();
  await speakText(BEAT_TEXTS[1]);
  expect(screen.queryByText('Stuck? Drag the text up')).toBeNull();
});
