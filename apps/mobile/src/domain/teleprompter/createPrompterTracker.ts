import { createSpeechTracker, findPartitionIndex, parseScript, type SpeechTracker } from '@creator/video-editing';
import type { PrompterWord } from './prompterWords.ts';

/**
 * A speech tracker whose positions are indexes of `words`. The alignment counts differently: it leaves out placeholders
 * and has a word for each Chinese or Japanese character.
 */
export function createPrompterTracker(words: readonly PrompterWord[]): SpeechTracker {
  const textsByBeatIndex = new Map<number, string>();
  /** For each of `words`, and for the end of the script. */
  const scriptIndexes = [0];
  for (const { text, beatIndex, isPlaceholder } of words) {
    const spokenText = isPlaceholder ? '' : text;
    textsByBeatIndex.set(beatIndex, `${textsByBeatIndex.get(beatIndex) ?? ''} ${spokenText}`);
    scriptIndexes.push((scriptIndexes.at(-1) ?? 0) + parseScript([{ spokenText }]).length);
  }
  const tracker = createSpeechTracker([...textsByBeatIndex.values()].map((spokenText) => ({ spokenText })));

  return {
    updatePosition: (recognizedWords) => {
      const position = tracker.updatePosition(recognizedWords);
      return findPartitionIndex(scriptIndexes, (scriptIndex) => scriptIndex < position);
    },
    seekTo: (wordIndex) => tracker.seekTo(scriptIndexes[wordIndex] ?? 0),
  };
}
