import type { TimedWord } from '@creator/video-editing';
import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { speechTranscriberModule } from '../../../modules/speech-transcriber/index.ts';
import type { TranscriptionRequest, TranscriptionResult, TranscriptionUnavailableReason } from './AudioServices.ts';
import { convertRunsToWords } from './convertRunsToWords.ts';

/** Apple's limit for `contextualStrings`. */
const MAX_EXPECTED_WORD_COUNT = 100;
/** The library only logs a failure to read the file, and then never sends `end`. */
const INACTIVITY_TIMEOUT_MS = 90_000;

const UNAVAILABLE_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, TranscriptionUnavailableReason>> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'modelNotInstalled',
  'language-not-supported': 'unsupportedLocale',
};

/** The locale in the same language that `SFSpeechRecognizer` processes without a server, preferring the same region. */
export async function findOnDeviceLocale(locale: string): Promise<string | undefined> {
  const [language = '', ...subtags] = locale.split('-');
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const sameLanguageTags = locales.filter((tag) => tag.startsWith(`${language}-`));
  const sameRegionTags = sameLanguageTags.filter((tag) => subtags.some((subtag) => tag === `${language}-${subtag}`));
  return [...sameRegionTags, ...sameLanguageTags].find((tag) =>
    speechTranscriberModule.supportsOnDeviceRecognition(tag),
  );
}

/**
 * The recognizer sends one final result per utterance. A result can also repeat the words from an
 * earlier start time, or count its times from zero again.
 */
function appendUtterance(words: TimedWord[], utterance: TimedWord[]): TimedWord[] {
  const [firstWord] = utterance;
  const lastWord = words.at(-1);
  if (!firstWord || !lastWord || firstWord.startMs > lastWord.startMs) return [...words, ...utterance];
  const repeatIndex = words.findIndex(({ text, startMs }) => text === firstWord.text && startMs === firstWord.startMs);
  if (repeatIndex >= 0) return [...words.slice(0, repeatIndex), ...utterance];
  const offsetMs = lastWord.endMs;
  return [
    ...words,
    ...utterance.map((word) => ({ ...word, startMs: word.startMs + offsetMs, endMs: word.endMs + offsetMs })),
  ];
}

function runRecognizer({ audioUri, locale, expectedWords = [] }: TranscriptionRequest): Promise<TranscriptionResult> {
  return new Promise((resolve, reject) => {
    let words: TimedWord[] = [];
    let errorCode: ExpoSpeechRecognitionErrorCode | null = null;
    let timer = setTimeout(abortRecognition, INACTIVITY_TIMEOUT_MS);

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        clearTimeout(timer);
        timer = setTimeout(abortRecognition, INACTIVITY_TIMEOUT_MS);
        // A partial result has placeholder times.
        if (!isFinal) return;
        const runs = (results[0]?.segments ?? []).map((segment) => ({
          text: segment.segment,
          startMs: segment.startTimeMillis,
          endMs: segment.endTimeMillis,
        }));
        words = appendUtterance(words, convertRunsToWords(runs));
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        if (error !== 'no-speech') errorCode = error;
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        stopListening();
        const reason = errorCode && UNAVAILABLE_REASONS[errorCode];
        if (errorCode === null) resolve({ status: 'transcribed', words });
        else if (reason) resolve({ status: 'unavailable', reason });
        else reject(new Error(`Speech recognition failed with error code "${errorCode}"`));
      }),
    ];

    function stopListening(): void {
      clearTimeout(timer);
      for (const subscription of subscriptions) subscription.remove();
    }

    function abortRecognition(): void {
      stopListening();
      ExpoSpeechRecognitionModule.abort();
      reject(new Error(`Speech recognition sent no event for ${INACTIVITY_TIMEOUT_MS} ms`));
    }

    ExpoSpeechRecognitionModule.start({
      lang: locale,
      audioSource: { uri: audioUri },
      requiresOnDeviceRecognition: true,
      // iOS delivers each utterance before the last as a partial result, which the library marks as final.
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      contextualStrings: expectedWords.slice(0, MAX_EXPECTED_WORD_COUNT),
    });
  });
}

/** The library has one recognizer and global events, so requests run one at a time. */
let lastRecognition: Promise<unknown> = Promise.resolve();

/** Transcribes with `SFSpeechRecognizer`. It never starts for a locale whose audio would go to Apple's servers. */
export async function recognizeFile(request: TranscriptionRequest): Promise<TranscriptionResult> {
  const recognition = lastRecognition.then(async (): Promise<TranscriptionResult> => {
    const locale = await findOnDeviceLocale(request.locale);
    return locale ? runRecognizer({ ...request, locale }) : { status: 'unavailable', reason: 'unsupportedLocale' };
  });
  lastRecognition = Promise.allSettled([recognition]);
  return recognition;
}
