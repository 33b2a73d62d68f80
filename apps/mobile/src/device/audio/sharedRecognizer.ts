import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { speechTranscriberModule } from '../../../modules/speech-transcriber/index.ts';
import type { TranscriptionUnavailableReason } from './AudioServices.ts';

/** Apple's limit for `contextualStrings`. */
const MAX_EXPECTED_WORD_COUNT = 100;

export const UNAVAILABLE_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, TranscriptionUnavailableReason>> = {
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

/** `onDeviceLocale` must come from `findOnDeviceLocale`: for any other, the library sends the audio to Apple. */
export function buildRecognitionOptions(onDeviceLocale: string, expectedWords: string[]): ExpoSpeechRecognitionOptions {
  return {
    lang: onDeviceLocale,
    requiresOnDeviceRecognition: true,
    // iOS delivers each utterance before the last as a partial result, which the library marks as final.
    interimResults: true,
    continuous: true,
    maxAlternatives: 1,
    contextualStrings: expectedWords.slice(0, MAX_EXPECTED_WORD_COUNT),
  };
}

let lastRecognition: Promise<unknown> = Promise.resolve();

/** The library has one recognizer and global events, so recognitions run one at a time. */
export function enqueueRecognition<Result>(runRecognition: () => Promise<Result>): Promise<Result> {
  const recognition = lastRecognition.then(runRecognition);
  lastRecognition = Promise.allSettled([recognition]);
  return recognition;
}
