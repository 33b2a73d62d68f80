import { EventEmitter } from 'node:events';
import { setImmediate as waitForTasks } from 'node:timers/promises';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { speechTranscriberModule } from '../../../modules/speech-transcriber/index.ts';
import { liveSpeechRecognizer } from './liveSpeechRecognizer.ts';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('../../../modules/speech-transcriber/index.ts', () => ({ speechTranscriberModule: {} }));

const CAMERA_CATEGORY = { category: 'playAndRecord', categoryOptions: ['defaultToSpeaker'], mode: 'videoRecording' };

async function startRecognition({ isOnDevice = true, sessionCategory = CAMERA_CATEGORY } = {}) {
  const emitter = new EventEmitter();
  speechTranscriberModule.supportsOnDeviceRecognition = () => isOnDevice;
  Object.assign(recognizer, {
    start: jest.fn(),
    abort: () => emitter.emit('end'),
    getSupportedLocales: async () => ({ locales: ['en-US'] }),
    getAudioSessionCategoryAndOptionsIOS: () => sessionCategory,
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  });
  const controller = new AbortController();
  const request = { locale: 'en-US', expectedWords: [], signal: controller.signal, onWords: jest.fn() };
  const outcome = liveSpeechRecognizer.recognizeSpeech(request);
  await waitForTasks();
  return { emitter, controller, outcome, onWords: request.onWords };
}

const buildResult = (text, isFinal) => ({
  isFinal,
  results: [{ segments: text.split(' ').map((segment) => ({ segment })) }],
});

afterEach(() => recognizer.abort());

it('never starts for a locale whose audio would leave the device', async () => {
  const { outcome } = await startRecognition({ isOnDevice: false });
  expect([await outcome, recognizer.start.mock.calls]).toEqual(['unsupportedLocale', []]);
});

it('keeps the camera’s configuration of the audio session', async () => {
  await startRecognition();
  expect(recognizer.start.mock.calls[0][0].iosCategory).toEqual(CAMERA_CATEGORY);
});

it('configures a session that cannot record for video recording', async () => {
  await startRecognition({ sessionCategory: { category: 'playback', categoryOptions: [], mode: 'moviePlayback' } });
  expect(recognizer.start.mock.calls[0][0].iosCategory).toMatchObject({
    category: 'playAndRecord',
    mode: 'videoRecording',
  });
});

it('appends the latest partial result to the finished utterances', async () => {
  const { emitter, onWords } = await startRecognition();
  emitter.emit('result', buildResult('stop stretching', true));
  emitter.emit('result', buildResult('log', false));
  emitter.emit('result', buildResult('long holds', false));
  expect(onWords).toHaveBeenLastCalledWith(['stop', 'stretching', 'long', 'holds']);
});

it.each([
  ['interrupted', 'stopped'],
  ['not-allowed', 'permissionDenied'],
])('reports the error "%s" as "%s"', async (error, expectedOutcome) => {
  const { emitter, outcome } = await startRecognition();
  emitter.emit('error', { error });
  emitter.emit('end');
  expect(await outcome).toBe(expectedOutcome);
});

it('stops a recognizer that starts after it was cancelled', async () => {
  const { emitter, controller, outcome } = await startRecognition();
  controller.abort();
  emitter.emit('start');
  expect(await outcome).toBe('cancelled');
});
