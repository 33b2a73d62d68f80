import { ExpoSpeechRecognitionModule, type SetCategoryOptions } from 'expo-speech-recognition';
import type { LiveRecognitionOutcome, LiveRecognitionRequest, LiveSpeechRecognizer } from './AudioServices.ts';
import {
  buildRecognitionOptions,
  enqueueRecognition,
  findOnDeviceLocale,
  UNAVAILABLE_REASONS,
} from './sharedRecognizer.ts';

/**
 * The library always sets the audio session's category. Its default has the mode `measurement`, which turns off the
 * input processing of the camera's recording too. Passing the camera's own configuration back changes nothing.
 * The library never deactivates the session.
 */
function getSessionCategory(): SetCategoryOptions {
  const currentCategory = ExpoSpeechRecognitionModule.getAudioSessionCategoryAndOptionsIOS();
  const allowsRecording = currentCategory.category === 'playAndRecord' || currentCategory.category === 'record';
  return allowsRecording ? currentCategory : { category: 'playAndRecord', categoryOptions: [], mode: 'videoRecording' };
}

function runRecognizer({
  locale,
  expectedWords,
  signal,
  onWords,
}: LiveRecognitionRequest): Promise<LiveRecognitionOutcome> {
  const options = { ...buildRecognitionOptions(locale, expectedWords), iosCategory: getSessionCategory() };
  return new Promise((resolve) => {
    let finalWords: string[] = [];
    let failure: LiveRecognitionOutcome = 'stopped';
    const abortRecognition = (): void => ExpoSpeechRecognitionModule.abort();

    const subscriptions = [
      // The native `start` and `abort` are unordered tasks, so an earlier abort could leave the recognizer running.
      ExpoSpeechRecognitionModule.addListener('start', () => {
        if (signal.aborted) abortRecognition();
        else signal.addEventListener('abort', abortRecognition);
      }),
      // Each result holds only the current utterance.
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        const words = [...finalWords, ...(results[0]?.segments ?? []).map(({ segment }) => segment)];
        if (isFinal) finalWords = words;
        if (!signal.aborted && results.length > 0) onWords(words);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        failure = UNAVAILABLE_REASONS[error] ?? failure;
      }),
      // It also follows an error and an abort. Waiting for it keeps it from ending the next recognition.
      ExpoSpeechRecognitionModule.addListener('end', () => {
        signal.removeEventListener('abort', abortRecognition);
        for (const subscription of subscriptions) subscription.remove();
        resolve(signal.aborted ? 'cancelled' : failure);
      }),
    ];
    ExpoSpeechRecognitionModule.start(options);
  });
}

/** Uses `SFSpeechRecognizer`. It never starts for a locale whose audio would go to Apple's servers. */
export const liveSpeechRecognizer: LiveSpeechRecognizer = {
  recognizeSpeech: (request) =>
    enqueueRecognition(async () => {
      const locale = await findOnDeviceLocale(request.locale);
      if (request.signal.aborted) return 'cancelled';
      return locale ? runRecognizer({ ...request, locale }) : 'unsupportedLocale';
    }),
};
