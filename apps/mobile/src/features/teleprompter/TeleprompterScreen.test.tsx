import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildScriptedIdea } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { DEFAULT_TELEPROMPTER_SETTINGS } from '../../domain/teleprompterSettings.ts';

/** At 150 words a minute, the sample script is in its third beat from 7.2 s to 12.8 s. */
const THIRD_BEAT_MS = 8000;

// Once for the file: resetting the timers would drop Reanimated's pending frame, and its frame loop would never resume.
jest.useFakeTimers();

const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

async function openTeleprompter({ spokenText, settings, prepareDevice } = {}) {
  const { idea, script } = buildScriptedIdea();
  if (spokenText) script.currentVersion.beats = [{ id: crypto.randomUUID(), cueText: '', overlayText: '', spokenText }];
  const teleprompterSettings = { ...DEFAULT_TELEPROMPTER_SETTINGS, ...settings };
  const context = createTestRuntime({ seed: { ideas: [idea], teleprompterSettings } });
  prepareDevice?.(context.device);
  await renderApp(context.runtime, 'Teleprompter', { ideaId: idea.id, scriptId: script.id });
  return { ...context, readTakes: () => context.store.getState().ideas.get(idea.id).takes };
}

async function startRecording() {
  await pressButton('Start recording');
  for (let second = 0; second < 3; second += 1) await advanceTime(1000);
}

async function recordTake() {
  await startRecording();
  await pressButton('Stop recording');
}

describe('scrolling', () => {
  it.each([22, 48])('takes 60 seconds for 150 words at 150 words a minute with fontSize %i', async (fontSize) => {
    await openTeleprompter({ spokenText: 'word '.repeat(150), settings: { fontSize } });
    await pressButton('Rehearse script');
    await advanceTime(59_800);
    expect(screen.getByRole('button', { name: 'Pause script' })).toBeOnTheScreen();
    await advanceTime(400);
    expect(screen.getByRole('button', { name: 'Restart script' })).toBeOnTheScreen();
  });

  it('follows a change of speed', async () => {
    await openTeleprompter();
    await fireEvent(await screen.findByLabelText('Speed'), 'valueChange', 80);
    await pressButton('Rehearse script');
    await advanceTime(THIRD_BEAT_MS);
    expect(screen.getByLabelText('Beat 2 of 5')).toBeOnTheScreen();
  });

  it('resumes at the beat where it was paused', async () => {
    await openTeleprompter();
    await startRecording();
    await advanceTime(THIRD_BEAT_MS);
    await pressButton('Pause script');
    await advanceTime(20_000);
    await pressButton('Resume script');
    await advanceTime(500);
    expect(screen.getByLabelText('Beat 3 of 5')).toBeOnTheScreen();
  });

  it('starts a take from the first beat after a rehearsal', async () => {
    await openTeleprompter();
    await pressButton('Rehearse script');
    await advanceTime(THIRD_BEAT_MS);
    await startRecording();
    expect(screen.getByLabelText('Beat 1 of 5')).toBeOnTheScreen();
  });

  it('scrolls a Thai script at the set speed, and says why, although Follow voice is on', async () => {
    await openTeleprompter({ spokenText: 'หยุดยืดกล้ามเนื้อก่อนยกน้ำหนัก', settings: { isSpeechTrackingEnabled: true } });
    await screen.findByText('Follow voice doesn’t know this language.');
    await startRecording();
    await advanceTime(5000);
    expect(screen.getByRole('button', { name: 'Restart script' })).toBeOnTheScreen();
  });

  it('remembers the text size', async () => {
    const { store } = await openTeleprompter();
    await pressButton('Adjust text size');
    await fireEvent(screen.getByLabelText('Text size'), 'valueChange', 40);
    expect(store.getState().teleprompterSettings.fontSize).toBe(40);
  });
});

describe('Cue Notes', () => {
  it('opens at the beat that is being read', async () => {
    await openTeleprompter();
    await pressButton('Rehearse script');
    await advanceTime(THIRD_BEAT_MS);
    await pressButton('Show Cue Notes');
    expect(screen.getByRole('heading', { name: 'Load the bar' })).toBeOnTheScreen();
  });

  it('shows the next cue on request', async () => {
    await openTeleprompter({ settings: { mode: 'cueNotes' } });
    await pressButton('Next cue');
    expect(screen.getByRole('heading', { name: 'Hold a toe touch' })).toBeOnTheScreen();
  });

  it('shows the spoken text of a beat without a cue', async () => {
    await openTeleprompter({ spokenText: 'Just lift.', settings: { mode: 'cueNotes' } });
    expect(await screen.findByRole('heading', { name: 'Just lift.' })).toBeOnTheScreen();
  });
});

describe('recording', () => {
  it('shows the new take, selected, in the take list', async () => {
    await openTeleprompter();
    await recordTake();
    expect(await screen.findByRole('radio', { name: /^Take 1, 0:12, Filmed/ })).toBeChecked();
  });

  it('switches from the front camera to the rear one', async () => {
    const { device } = await openTeleprompter();
    await pressButton('Use the rear camera');
    expect(device.camera.facing).toBe('back');
  });

  it('does not record after a cancelled countdown', async () => {
    await openTeleprompter();
    await pressButton('Start recording');
    await pressButton('Cancel countdown');
    await advanceTime(5000);
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  it('keeps the screen awake only while it is open', async () => {
    const { device } = await openTeleprompter();
    await screen.findByRole('button', { name: 'Start recording' });
    expect(device.system.keepAwakeCount).toBe(1);
    await pressButton('Close');
    expect(device.system.keepAwakeCount).toBe(0);
  });

  it.each([
    ['a phone call', (device) => device.camera.interruptRecording()],
    ['backgrounding', (device) => device.system.isInForeground.setValue(false)],
  ])('saves a take that %s ended and marks it as interrupted', async (_name, interruptTake) => {
    const { device } = await openTeleprompter();
    await startRecording();
    await act(async () => interruptTake(device));
    expect(await screen.findByRole('radio', { name: 'Take 1, 0:12, Interrupted' })).toBeOnTheScreen();
  });

  it.each([
    ['no audio track', (device) => (device.composition.videoMetadata.hasAudio = false)],
    ['only silence', (device) => (device.composition.speechRanges = [])],
  ])('says at once that a take with %s has no sound', async (_name, prepareDevice) => {
    await openTeleprompter({ prepareDevice });
    await recordTake();
    expect(await screen.findByText('This take has no sound')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  const limitSpace = (byteCount) => (device) => (device.disk.availableByteCount = byteCount);

  it('says how long a take can be when space is low', async () => {
    await openTeleprompter({ prepareDevice: limitSpace(380e6) });
    expect(await screen.findByText('There’s room for a take of up to 2:00.')).toBeOnTheScreen();
  });

  it('does not record without space', async () => {
    await openTeleprompter({ prepareDevice: limitSpace(100e6) });
    await screen.findByText('No space for a take');
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
  });

  it('stops and saves a take before it fills the disk', async () => {
    const { readTakes } = await openTeleprompter({ prepareDevice: limitSpace(245e6) });
    await startRecording();
    await advanceTime(30_000);
    await screen.findByText('Recording stopped because your iPhone is almost full.');
    expect(readTakes()).toMatchObject([{ wasInterrupted: false }]);
  });

  it('explains a recording that failed because the disk filled', async () => {
    const { device } = await openTeleprompter();
    await startRecording();
    device.disk.availableByteCount = 0;
    await act(async () => device.camera.interruptRecording());
    expect(await screen.findByText('Your iPhone is out of space')).toBeOnTheScreen();
  });
});

describe('camera access', () => {
  it.each(['camera', 'microphone'])('leads to Settings when the %s is denied', async (kind) => {
    const { device } = await openTeleprompter({
      prepareDevice: ({ system }) => (system.permissionStatuses[kind] = 'denied'),
    });
    await screen.findByText(`The ${kind} is off`);
    await pressButton('Open Settings');
    expect(device.system.openedUrls).toEqual(['app-settings:']);
  });

  it('recovers after the camera failed to start', async () => {
    const { device } = await openTeleprompter({ prepareDevice: ({ camera }) => (camera.isAvailable = false) });
    await screen.findByText('The camera didn’t start');
    device.camera.isAvailable = true;
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

it('leads to Settings when speech tracking is denied', async () => {
  const { runtime, device } = await openTeleprompter({ settings: { isSpeechTrackingEnabled: true } });
  jest.spyOn(runtime.services.liveSpeechRecognizer, 'recognizeSpeech').mockResolvedValue('permissionDenied');
  await pressButton('Rehearse script');
  await pressButton('Settings');
  expect(device.system.openedUrls).toEqual(['app-settings:']);
});
