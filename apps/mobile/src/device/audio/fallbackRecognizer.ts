import type { TimedWord } from '@creator/video-editing';
import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import type { TranscriptionRequest, TranscriptionResult } from './AudioServices.ts';
import { convertRunsToWords } from './convertRunsToWords.ts';
import {
  buildRecognitionOptions,
  enqueueRecognition,
  findOnDeviceLocale,
  UNAVAILABLE_REASONS,
} from './sharedRecognizer.ts';

/** The library only logs a failure to read the file, and then never sends `end`. */
const INACTIVITY_TIMEOUT_MS = 90_000;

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
      ...buildRecognitionOptions(locale, expectedWords),
      audioSource: { uri: audioUri },
      addsPunctuation: true,
    });
  });
}

/** Transcribes with `SFSpeechRecognizer`. It never starts for a locale whose audio would go to Apple's servers. */
export function recognizeFile(request: TranscriptionRequest): Promise<TranscriptionResult> {
  return enqueueRecognition(async (): Promise<TranscriptionResult> => {
    const locale = await findOnDeviceLocale(request.locale);
    return locale ? runRecognizer({ ...request, locale }) : { status: 'unavailable', reason: 'unsupportedLocale' };
  });
}
