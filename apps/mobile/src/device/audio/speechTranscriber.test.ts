import { EventEmitter } from 'node:events';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { speechTranscriberModule } from '../../../modules/speech-transcriber/index.ts';
import { speechTranscriber } from './speechTranscriber.ts';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(),
    addListener: jest.fn(),
    getSupportedLocales: jest.fn(),
  },
}));
jest.mock('../../../modules/speech-transcriber/index.ts', () => ({
  speechTranscriberModule: {
    getSpeechModelStatus: jest.fn(),
    installSpeechModel: jest.fn(),
    transcribeFile: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
  },
}));

const emitter = new EventEmitter();

const transcribeFile = (locale = 'en-US') => speechTranscriber.transcribeFile({ audioUri: 'file:///memo.wav', locale });

function buildResultEvent(text, startMs, isFinal = true) {
  const segments = text.split(' ').map((segment, index) => ({
    segment,
    startTimeMillis: startMs + index * 500,
    endTimeMillis: startMs + (index + 1) * 500,
  }));
  return ['result', { isFinal, results: [{ segments }] }];
}

/** The next recognition sends `events` and then ends. */
function queueRecognition(...events) {
  recognizer.start.mockImplementationOnce(() =>
    setTimeout(() => [...events, ['end']].forEach((event) => emitter.emit(...event))),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  recognizer.addListener.mockImplementation((eventName, listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  });
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ['en-GB', 'en-US', 'zh-CN', 'zh-TW'] });
  speechTranscriberModule.getSpeechModelStatus.mockResolvedValue('unsupported');
  speechTranscriberModule.supportsOnDeviceRecognition.mockReturnValue(true);
});
afterEach(() => jest.useRealTimers());

describe('with the SpeechTranscriber model installed', () => {
  beforeEach(() => {
    speechTranscriberModule.getSpeechModelStatus.mockResolvedValue('installed');
  });

  it('attaches punctuation runs to their words', async () => {
    speechTranscriberModule.transcribeFile.mockResolvedValue([
      { text: '¿' },
      { text: 'Listo', startMs: 100.4, endMs: 499.6 },
      { text: '? ', startMs: null, endMs: null },
    ]);
    expect((await transcribeFile()).words).toEqual([{ text: '¿Listo?', startMs: 100, endMs: 500 }]);
  });

  it('divides the time of a run among its words', async () => {
    speechTranscriberModule.transcribeFile.mockResolvedValue([{ text: ' 20 pounds', startMs: 1000, endMs: 1800 }]);
    expect((await transcribeFile()).words).toEqual([
      { text: '20', startMs: 1000, endMs: 1400 },
      { text: 'pounds', startMs: 1400, endMs: 1800 },
    ]);
  });
});

describe('with the SpeechTranscriber model not downloaded', () => {
  beforeEach(() => {
    speechTranscriberModule.getSpeechModelStatus.mockResolvedValue('downloadable');
  });

  it('transcribes with the older recognizer', async () => {
    queueRecognition(buildResultEvent('Hello', 0));
    expect((await transcribeFile()).words).toEqual([{ text: 'Hello', startMs: 0, endMs: 500 }]);
  });

  it('asks for the download when the older recognizer cannot run', async () => {
    speechTranscriberModule.supportsOnDeviceRecognition.mockReturnValue(false);
    expect(await transcribeFile()).toEqual({ status: 'unavailable', reason: 'modelNotInstalled' });
  });
});

describe('with only the older recognizer', () => {
  it('keeps every utterance of a 3-minute memo with 5 s pauses, in order', async () => {
    const utterances = Array.from({ length: 30 }, (_, index) => `Point ${index}.`);
    queueRecognition(...utterances.map((text, index) => buildResultEvent(text, index * 6000)));
    const { words } = await transcribeFile();
    expect(words.map(({ text }) => text).join(' ')).toBe(utterances.join(' '));
  });

  it('never starts for a locale that needs a server', async () => {
    speechTranscriberModule.supportsOnDeviceRecognition.mockReturnValue(false);
    expect(await transcribeFile()).toEqual({ status: 'unavailable', reason: 'unsupportedLocale' });
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  it.each([
    ['en-US', 'en-US'],
    ['en-DE', 'en-GB'],
    ['zh-Hant-TW', 'zh-TW'],
  ])('recognizes %s on the device as %s', async (locale, lang) => {
    queueRecognition();
    await transcribeFile(locale);
    expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang, requiresOnDeviceRecognition: true }));
  });

  it('ignores partial results', async () => {
    queueRecognition(buildResultEvent('Hell', 0, false), buildResultEvent('Hello', 300));
    expect((await transcribeFile()).words).toEqual([{ text: 'Hello', startMs: 300, endMs: 800 }]);
  });

  it('keeps each word once when a final result repeats earlier words', async () => {
    queueRecognition(buildResultEvent('Stop', 0), buildResultEvent('Stop stretching', 0));
    expect((await transcribeFile()).words.map(({ text }) => text)).toEqual(['Stop', 'stretching']);
  });

  it('keeps times increasing when an utterance counts from zero again', async () => {
    queueRecognition(buildResultEvent('Stop stretching', 0), buildResultEvent('Lift', 0));
    expect((await transcribeFile()).words.map(({ startMs }) => startMs)).toEqual([0, 500, 1000]);
  });

  it('keeps the words before a silent ending', async () => {
    queueRecognition(buildResultEvent('Hello', 0), ['error', { error: 'no-speech' }]);
    expect((await transcribeFile()).words).toHaveLength(1);
  });

  it.each([
    ['not-allowed', 'permissionDenied'],
    ['service-not-allowed', 'modelNotInstalled'],
  ])('reports the error %s as %s', async (error, reason) => {
    queueRecognition(['error', { error }]);
    expect(await transcribeFile()).toEqual({ status: 'unavailable', reason });
  });

  it('rejects instead of returning part of the transcript', async () => {
    queueRecognition(buildResultEvent('Hello', 0), ['error', { error: 'interrupted' }]);
    await expect(transcribeFile()).rejects.toThrow('"interrupted"');
  });

  it('keeps the words of concurrent requests apart', async () => {
    queueRecognition(buildResultEvent('First', 0));
    queueRecognition(buildResultEvent('Second', 0));
    const results = await Promise.all([transcribeFile(), transcribeFile()]);
    expect(results.map(({ words }) => words.map(({ text }) => text))).toEqual([['First'], ['Second']]);
  });

  it('times out when the recognizer never ends', async () => {
    jest.useFakeTimers();
    const assertion = expect(transcribeFile()).rejects.toThrow('no event');
    await jest.advanceTimersByTimeAsync(90_000);
    await assertion;
  });
});
