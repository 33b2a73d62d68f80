import { AudioModule, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { audioRecorder } from './audioRecorder.ts';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: {} } },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };
const nativeRecorder = {
  uri: 'file:///cache/recording.m4a',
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
  AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
});
afterEach(() => jest.useRealTimers());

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
  expect(await session.stopRecording()).toEqual({ audioUri: nativeRecorder.uri, durationMs: 8000 });
});

it('leaves the recording mode after stopping', async () => {
  const session = await audioRecorder.startRecording(listener);
  await session.stopRecording();
  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([true, false]);
});

it('returns the recording when a phone call blocks the deactivation of the session', async () => {
  const session = await audioRecorder.startRecording(listener);
  setIsAudioActiveAsync.mockRejectedValue(new Error('Session is busy'));
  expect(await session.stopRecording()).toMatchObject({ audioUri: nativeRecorder.uri });
});

it('releases a recorder that cannot start', async () => {
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to prepare recorder'));
  await expect(audioRecorder.startRecording(listener)).rejects.toThrow('Failed to prepare recorder');
  expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
});
