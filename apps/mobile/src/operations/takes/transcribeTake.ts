import { calculateBeatCoverage, type TimedWord } from '@creator/video-editing';
import { z } from 'zod';
import type { FileStorage } from '../../device/storage/StorageServices.ts';
import type { TranscriptStatus } from '../../domain/cut.ts';
import type { Idea } from '../../domain/idea.ts';
import { listFilmedBeats } from '../../domain/listTakeBeats.ts';
import { measureWordsPerMinute } from '../../domain/speakingRate.ts';
import { getTakeFilePath, type Take } from '../../domain/take.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { recognizeTakeSpeech } from './recognizeTakeSpeech.ts';

export const timedWordSchema = z.object({ text: z.string(), startMs: z.number(), endMs: z.number() });

type TakeTranscript = { transcriptStatus: TranscriptStatus; words: TimedWord[] };

/** By take id. First Cut can ask for a transcript that the take list is still waiting for. */
const pendingTranscripts = new Map<string, Promise<TakeTranscript>>();

/** Resolves to null when the take has no transcript yet, or when its file is missing or malformed. */
async function readSavedWords(files: FileStorage, take: Take | undefined): Promise<TimedWord[] | null> {
  if (!take?.transcript) return null;
  try {
    return z.array(timedWordSchema).parse(JSON.parse(await files.readText(take.transcript.wordsPath)));
  } catch {
    return null;
  }
}

function findStoredTake({ store }: AppRuntime, idea: Idea, takeId: string): Take | undefined {
  const storedIdea = store.getState().ideas.get(idea.id);
  return storedIdea?.takes.find(({ id }) => id === takeId);
}

async function saveWords(runtime: AppRuntime, idea: Idea, take: Take, words: TimedWord[]): Promise<void> {
  const coverage = words.length > 0 ? await calculateBeatCoverage(words, listFilmedBeats(idea, take)) : null;
  if (!findStoredTake(runtime, idea, take.id)) return;
  const wordsPath = getTakeFilePath(idea.id, take.id, 'json');
  await runtime.services.files.writeText(wordsPath, JSON.stringify(words));
  runtime.store.updateRecord('ideas', idea.id, (draft) => {
    const storedTake = draft.takes.find(({ id }) => id === take.id);
    if (storedTake) storedTake.transcript = { wordsPath, coverage, wordsPerMinute: measureWordsPerMinute(words) };
  });
}

async function loadTranscript(runtime: AppRuntime, idea: Idea, take: Take): Promise<TakeTranscript> {
  let words = await readSavedWords(runtime.services.files, findStoredTake(runtime, idea, take.id));
  if (!words) {
    const result = await recognizeTakeSpeech(runtime, idea, take);
    if (result.status === 'unavailable') return { transcriptStatus: result.reason, words: [] };
    words = result.words;
    await saveWords(runtime, idea, take, words);
  }
  return { transcriptStatus: words.length > 0 ? 'transcribed' : 'noWords', words };
}

/**
 * Resolves to the words of a take. The recognizer runs until it has succeeded once: its words are then saved with the
 * take's beat coverage and speaking rate. Never rejects, because a take without a transcript still gets a cut.
 */
export function transcribeTake(runtime: AppRuntime, idea: Idea, take: Take): Promise<TakeTranscript> {
  const transcript =
    pendingTranscripts.get(take.id) ??
    loadTranscript(runtime, idea, take)
      .catch((error: unknown): TakeTranscript => {
        // Deleting the take meanwhile also makes reading it fail.
        if (findStoredTake(runtime, idea, take.id)) runtime.services.errorReporter.reportError(error);
        return { transcriptStatus: 'failed', words: [] };
      })
      .finally(() => pendingTranscripts.delete(take.id));
  pendingTranscripts.set(take.id, transcript);
  return transcript;
}
