import type { AlignedWord, WordsByTakeId } from '@creator/video-editing';
import { z } from 'zod';
import type { FileStorage } from '../../device/storage/StorageServices.ts';
import type { TakeAnalysis } from '../../domain/cut.ts';
import { timedWordSchema } from '../takes/transcribeTake.ts';

const wordsSchema = z.array(timedWordSchema.extend({ beatIndex: z.int().nullable() }));
const waveformSchema = z.array(z.number());

export type CutAnalysis = { wordsByTakeId: WordsByTakeId; waveformsByTakeId: ReadonlyMap<string, number[]> };

/** Rejects when a file is missing or malformed. */
export async function readCutAnalysis(files: FileStorage, takeAnalyses: TakeAnalysis[]): Promise<CutAnalysis> {
  const wordsByTakeId = new Map<string, AlignedWord[]>();
  const waveformsByTakeId = new Map<string, number[]>();
  for (const { takeId, wordsPath, waveformPath } of takeAnalyses) {
    const [wordsText, waveformText] = await Promise.all([files.readText(wordsPath), files.readText(waveformPath)]);
    try {
      wordsByTakeId.set(takeId, wordsSchema.parse(JSON.parse(wordsText)));
      waveformsByTakeId.set(takeId, waveformSchema.parse(JSON.parse(waveformText)));
    } catch {
      // The cause is dropped because a JSON syntax error quotes the user's words.
      throw new SyntaxError(`The analysis files of takeId (${takeId}) are malformed`);
    }
  }
  return { wordsByTakeId, waveformsByTakeId };
}
