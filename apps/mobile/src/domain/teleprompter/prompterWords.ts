import { splitAtPlaceholders } from '@creator/contracts/placeholders';
import { countWords } from '@creator/contracts/scripts';
import type { Beat } from '../script.ts';

/** The unit that the teleprompter's speed counts. `text` includes its punctuation. */
export type PrompterWord = { text: string; beatIndex: number; hasSpaceAfter: boolean; isPlaceholder: boolean };

/**
 * Matches white space, up to two Chinese or Japanese characters or four Southeast Asian letters (as `countWords` counts
 * them), or a run of anything else.
 */
const TOKEN_PATTERN =
  /\s+|[\u3040-\u30FF\u3400-\u9FFF]{1,2}|(?:(?=\p{L})[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF]\p{M}*){1,4}|[^\s\u3040-\u30FF\u3400-\u9FFF]+/gu;

function splitBeat(spokenText: string, beatIndex: number): PrompterWord[] {
  const words: PrompterWord[] = [];
  for (const { text, isPlaceholder } of splitAtPlaceholders(spokenText)) {
    for (const token of text.match(TOKEN_PATTERN) ?? []) {
      const previousWord = words.at(-1);
      if (token.trim() === '') {
        if (previousWord) previousWord.hasSpaceAfter = true;
      } else if (previousWord && (countWords(token) === 0 || countWords(previousWord.text) === 0)) {
        // A dash or an emoji takes no time to say, so it joins its neighbour.
        previousWord.text += previousWord.hasSpaceAfter ? ` ${token}` : token;
        previousWord.hasSpaceAfter = false;
        previousWord.isPlaceholder ||= isPlaceholder;
      } else {
        words.push({ text: token, beatIndex, hasSpaceAfter: false, isPlaceholder });
      }
    }
  }
  return words;
}

export function splitPrompterWords(beats: readonly Pick<Beat, 'spokenText'>[]): PrompterWord[] {
  return beats.flatMap(({ spokenText }, beatIndex) => splitBeat(spokenText, beatIndex));
}

/** The index of the first word in or after the beat; `words.length` when nothing is spoken from there on. */
export function findBeatStartIndex(words: PrompterWord[], beatIndex: number): number {
  return words.filter((word) => word.beatIndex < beatIndex).length;
}

/** The cue to show when the word at `wordIndex` is next. After a beat ends it is the following one, even without words. */
export function findCueIndex(words: PrompterWord[], wordIndex: number, beatCount: number): number {
  const previousBeatIndex = words[wordIndex - 1]?.beatIndex ?? -1;
  const hasBeatEnded = words[wordIndex]?.beatIndex !== previousBeatIndex;
  return Math.min(beatCount - 1, hasBeatEnded ? previousBeatIndex + 1 : previousBeatIndex);
}

/** The first words of a beat take about as long as a second tap, which must go back further. */
const REWIND_TOLERANCE_WORD_COUNT = 2;

/** The start of the current beat, or of the previous beat when the current one has only just started. */
export function findRewindIndex(words: PrompterWord[], wordIndex: number): number {
  return findBeatStartIndex(words, words[wordIndex - REWIND_TOLERANCE_WORD_COUNT]?.beatIndex ?? 0);
}
