import type { TimedWord } from '@creator/video-editing';
import type { TranscriptStatus } from '../../domain/cut.ts';
import type { Beat } from '../../domain/script.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Apple advises at most 100 contextual strings. */
const MAX_EXPECTED_WORD_COUNT = 100;
/** Names, numbers and long words are what a recognizer most often misses. */
const UNCOMMON_WORD_PATTERN = /[\p{Lu}\d]|.{8}/u;

type TakeTranscript = { transcriptStatus: TranscriptStatus; words: TimedWord[] };

function listExpectedWords(beats: Beat[]): string[] {
  const words = beats.flatMap(({ spokenText }) => spokenText.match(/[\p{L}\p{M}\d'’-]+/gu) ?? []);
  return [...new Set(words.filter((word) => UNCOMMON_WORD_PATTERN.test(word)))].slice(0, MAX_EXPECTED_WORD_COUNT);
}

/** Never rejects: a take without a transcript still gets a cut. */
export async function transcribeTake(
  { services, store }: Pick<AppRuntime, 'services' | 'store'>,
  { audioUri, locale, beats }: { audioUri: string; locale: string; beats: Beat[] },
): Promise<TakeTranscript> {
  const { speechTranscriber, permissions, errorReporter } = services;
  try {
    // Only the older recognizer needs it, and `transcribeFile` reports a refusal.
    await permissions.requestPermission('speechRecognition');
    if (store.getState().isOnline && (await speechTranscriber.getSpeechModelStatus(locale)) === 'downloadable') {
      // After a failed download, `transcribeFile` uses the other recognizer or reports `modelNotInstalled`.
      await speechTranscriber.installSpeechModel(locale).catch(errorReporter.reportError);
    }
    const result = await speechTranscriber.transcribeFile({
      audioUri,
      locale,
      expectedWords: listExpectedWords(beats),
    });
    if (result.status === 'unavailable') return { transcriptStatus: result.reason, words: [] };
    return { transcriptStatus: result.words.length > 0 ? 'transcribed' : 'noWords', words: result.words };
  } catch (error) {
    errorReporter.reportError(error);
    return { transcriptStatus: 'failed', words: [] };
  }
}
