import type { ScriptAlignment } from '../alignment/alignScript.ts';
import type { AlignedWord } from '../types.ts';
import { findPhraseEnd, findPhraseStart, type Transcript } from './parseTranscript.ts';

/** A word belongs to a beat if it matches it, lies between two of its matches, or shares a phrase with one. */
function assignBeatIndexes(transcript: Transcript, { matches, scriptWords }: ScriptAlignment): (number | null)[] {
  const beatIndexes: (number | null)[] = transcript.words.map(() => null);
  let previous: { beatIndex: number | null; endWordIndex: number } = { beatIndex: null, endWordIndex: 0 };
  for (const [index, { startWordIndex, endWordIndex, startScriptIndex }] of matches.entries()) {
    const beatIndex = scriptWords[startScriptIndex]?.beatIndex ?? null;
    const startIndex =
      beatIndex === previous.beatIndex
        ? previous.endWordIndex
        : findPhraseStart(transcript, startWordIndex, previous.endWordIndex);
    beatIndexes.fill(
      beatIndex,
      startIndex,
      findPhraseEnd(transcript, endWordIndex, matches[index + 1]?.startWordIndex),
    );
    previous = { beatIndex, endWordIndex };
  }
  return beatIndexes;
}

/** Words that match one script word together, such as "ramp" and "up", become one word unless a pause divides them. */
function respellWords(transcript: Transcript, alignment: ScriptAlignment): AlignedWord[] {
  const beatIndexes = assignBeatIndexes(transcript, alignment);
  const matchesByWordIndex = new Map(alignment.matches.map((match) => [match.startWordIndex, match]));
  const alignedWords: AlignedWord[] = [];
  let nextIndex = 0;
  for (const [index, { text, startMs, endMs }] of transcript.words.entries()) {
    if (index < nextIndex) continue;
    const word = { text, startMs, endMs, beatIndex: beatIndexes[index] ?? null };
    alignedWords.push(word);
    const match = matchesByWordIndex.get(index);
    if (!match) continue;
    const joinedWords = transcript.words.slice(index + 1, match.endWordIndex);
    if (joinedWords.some(({ isPhraseStart }) => isPhraseStart)) continue;
    const scriptWords = alignment.scriptWords.slice(match.startScriptIndex, match.endScriptIndex);
    word.text = scriptWords
      .map((scriptWord) => scriptWord.text)
      .join('')
      .trim();
    word.endMs = joinedWords.at(-1)?.endMs ?? endMs;
    nextIndex = match.endWordIndex;
  }
  return alignedWords;
}

/** Returns every spoken word, fillers included, in order, with its beat and the script's spelling. */
export function applyScript(transcript: Transcript, alignment: ScriptAlignment): AlignedWord[] {
  const fillerWords = transcript.fillerWords.map((word) => ({ ...word, beatIndex: null }));
  return [...respellWords(transcript, alignment), ...fillerWords].sort((left, right) => left.startMs - right.startMs);
}
