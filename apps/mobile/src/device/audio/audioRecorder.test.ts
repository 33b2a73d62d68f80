import { AudioModule, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { audioRecorder } from './audioRecorder.ts';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { MAX: 127 },
  IOSOutputFormat: { LINEARPCM: 'lpcm' },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };
const nativeRecorder = {
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  pause: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
  getStatus: jest.fn(),
};

function reportStatus(status) {
  nativeRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 1000, metering: -160, ...status });
  jest.advanceTimersByTime(50);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  nativeRecorder.uri = 'file:///container/Documents/ExpoAudio/recording-1.caf';
  AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
});
afterEach(() => jest.useRealTimers());

it('records linear PCM to a CAF file in the documents directory', async () => {
  await audioRecorder.startRecording(listener);
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ outputFormat: 'lpcm', extension: '.caf', directory: 'document' }),
  );
});

it('keeps the path of the recorded file after a media services reset', async () => {
  const session = await audioRecorder.startRecording(listener);
  nativeRecorder.uri = 'file:///container/Documents/ExpoAudio/recording-2.caf';
  expect(session.audioPath).toBe('documents/ExpoAudio/recording-1.caf');
});

it.each([
  [-160, 0],
  [-32.5, 0.25],
  [0, 1],
])('reports %d dB as level %d', async (metering, level) => {
  await audioRecorder.startRecording(listener);
  reportStatus({ metering });
  expect(listener.onProgress).toHaveBeenCalledWith({ durationMs: 1000, level });
});

it('reports one interruption when the system pauses the recorder', async () => {
  await audioRecorder.startRecording(listener);
  reportStatus({ isRecording: false });
  reportStatus({ isRecording: false });
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

it('reports no interruption when the user pauses', async () => {
  const session = await audioRecorder.startRecording(listener);
  session.pauseRecording();
  reportStatus({ isRecording: false });
  expect(listener.onInterruption).not.toHaveBeenCalled();
});

it('keeps the duration of a recorder that the system stopped', async () => {
  const session = await audioRecorder.startRecording(listener);
  reportStatus({ durationMillis: 8000 });
  reportStatus({ isRecording: false, durationMillis: 0 });
  expect(await session.stopRecording()).toEqual({ durationMs: 8000 });
});

it('leaves the recording mode after stopping', async () => {
  const session = await audioRecorder.startRecording(listener);
  await session.stopRecording();
  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([true, false]);
});

it('returns the recording when a phone call blocks the deactivation of the session', async () => {
  const session = await audioRecorder.startRecording(listener);
  reportStatus({ durationMillis: 8000 });
  setIsAudioActiveAsync.mockRejectedValue(new Error('Session is busy'));
  expect(await session.stopRecording()).toEqual({ durationMs: 8000 });
});

it('releases a recorder that cannot start', async () => {
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to prepare recorder'));
  await expect(audioRecorder.startRecording(listener)).rejects.toThrow('Failed to prepare recorder');
  expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
});
