import { isRetraction } from './removeFillers.ts';
import { splitAfter } from './splitAfter.ts';
import { joinTokens } from './splitIntoWords.ts';
import type { TaggedWord } from './tagWords.ts';

const MIN_ASIDE_PROBABILITIES = {
  /** Above one half, because losing part of the idea is worse than keeping a remark. */
  default: 0.75,
  /** Removing it leaves no gap in the idea. */
  lastSentence: 0.6,
  /** Something must go for the summary to fit, and a doubtful remark is the least loss. */
  overlongTranscript: 0.4,
};
/** A longer transcript rarely fits in a summary, even without its fillers. */
const MAX_FITTING_WORD_COUNT = 180;
/** A clause ends where punctuation is at least this likely. */
const MIN_BOUNDARY_PROBABILITY = 0.35;
/** A shorter transcript is too short to show what is off its topic, so an aside in it also needs a cue. */
const MIN_RAMBLING_WORD_COUNT = 32;
const MIN_REMARK_WORD_COUNT = 3;
const MIN_IDEA_PROBABILITY = 0.45;
const ASIDE_CUE_PATTERN = /^(?:oh|oops|sorry|hang on|hold on|remind me)\b/;
const REFERENCE_PATTERN = /^(?:well )?(?:he|she|they|it|his|her|their|but)\b/;

function isClauseEnd({ mark, markProbabilities }: TaggedWord): boolean {
  return mark !== '' || 1 - markProbabilities[''] >= MIN_BOUNDARY_PROBABILITY;
}

function getMinAsideProbability(wordCount: number, isLastSentence: boolean): number {
  if (wordCount > MAX_FITTING_WORD_COUNT) return MIN_ASIDE_PROBABILITIES.overlongTranscript;
  return isLastSentence ? MIN_ASIDE_PROBABILITIES.lastSentence : MIN_ASIDE_PROBABILITIES.default;
}

function isAside(clause: readonly TaggedWord[], minProbability: number): boolean {
  const asideWordCount = clause.reduce((sum, word) => sum + word.asideProbability, 0);
  const contentWordCount = clause.reduce((sum, word) => sum + 1 - word.fillerProbability, 0);
  return asideWordCount >= minProbability * contentWordCount;
}

/** A remark such as "thinking out loud here", whose words are each part filler and part aside. */
function hasNoIdeaWord(clause: readonly TaggedWord[]): boolean {
  return (
    clause.length >= MIN_REMARK_WORD_COUNT &&
    !isRetraction(clause) &&
    clause.every((word) => 1 - word.asideProbability - word.fillerProbability < MIN_IDEA_PROBABILITY)
  );
}

function joinContentTokens(sentence: readonly TaggedWord[]): string {
  return joinTokens(sentence.filter(({ fillerProbability }) => fillerProbability < 0.5));
}

/** Removes each off-topic clause. A sentence can become empty. */
export function removeAsides(sentences: readonly TaggedWord[][]): TaggedWord[][] {
  const wordCount = sentences.flat().length;
  const ideaSentences = sentences.map((sentence, index) => {
    if (wordCount < MIN_RAMBLING_WORD_COUNT && !ASIDE_CUE_PATTERN.test(joinTokens(sentence))) return sentence;
    const minProbability = getMinAsideProbability(wordCount, index === sentences.length - 1);
    return splitAfter(sentence, isClauseEnd).flatMap((clause) =>
      isAside(clause, minProbability) || hasNoIdeaWord(clause) ? [] : clause,
    );
  });

  // An idea that would start with "she", "it" or "but" needs the sentence that it refers to.
  const firstIndex = ideaSentences.findIndex((sentence) => joinContentTokens(sentence) !== '');
  if (!REFERENCE_PATTERN.test(joinContentTokens(ideaSentences[firstIndex] ?? []))) return ideaSentences;
  const isStartIntact = REFERENCE_PATTERN.test(joinContentTokens(sentences[firstIndex] ?? []));
  const antecedentIndex = isStartIntact ? firstIndex - 1 : firstIndex;
  return sentences.map((sentence, index) => (index === antecedentIndex ? sentence : (ideaSentences[index] ?? [])));
}
