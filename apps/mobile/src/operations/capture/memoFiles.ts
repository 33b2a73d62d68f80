import { getIdeaDirectory } from '../../domain/filePath.ts';
import type { Memo } from '../../domain/idea.ts';

export const MIN_MEMO_DURATION_MS = 700;
export const WAVEFORM_LEVEL_COUNT = 200;

export function getMemoPaths(ideaId: string): Pick<Memo, 'audioPath' | 'waveformPath'> {
  const directoryPath = getIdeaDirectory(ideaId);
  return { audioPath: `${directoryPath}/memo.caf`, waveformPath: `${directoryPath}/memo.waveform.json` };
}
