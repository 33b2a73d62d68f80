import { countWords } from '@creator/contracts/scripts';
import { discourseMarkerSchema, type DiscourseMarker, type SpeakingStyle } from '@creator/contracts/voiceSummary';
import { splitIntoSentences } from './splitIntoSentences.ts';

const MIN_WORD_COUNT = 30;
/** A longer run of words is an unpunctuated transcript, which says nothing about sentence length. */
const MAX_SENTENCE_WORD_COUNT = 60;
const MIN_MARKER_OCCURRENCE_COUNT = 2;
const MAX_MARKER_COUNT = 5;
/** For a text that contains neither alternative. */
const NEUTRAL_RATIO = 0.5;

const CONTRACTED_PATTERN = /\b(?:\w+(?:n't|'re|'ve|'ll|'m|'d)|(?:it|that|he|she|there|here|what|who|let)'s)\b/g;
const UNCONTRACTED_PATTERN =
  /\b(?:(?:do|does|did|is|are|was|were|have|has|will|would|should|could) not|cannot|i am|(?:you|we|they) are|(?:it|that|he|she|there|here|what) is|(?:i|you|we|they) will)\b/g;
const FIRST_PERSON_PATTERN = /\b(?:i|me|my|mine|myself)\b/g;
const SECOND_PERSON_PATTERN = /\b(?:you|your|yours|yourself)\b/g;

/** These are also ordinary phrases ("look at", "do you know"), so they count only as a clause of their own. */
const AMBIGUOUS_MARKERS: DiscourseMarker[] = ['look', 'listen', 'you know', 'i mean'];

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function calculateMatchRatio(text: string, pattern: RegExp, alternativePattern: RegExp): number {
  const matchCount = countMatches(text, pattern);
  const totalCount = matchCount + countMatches(text, alternativePattern);
  return totalCount === 0 ? NEUTRAL_RATIO : Number((matchCount / totalCount).toFixed(2));
}

function findHabitualMarkers(text: string): DiscourseMarker[] {
  return discourseMarkerSchema.options
    .map((marker) => {
      const source = AMBIGUOUS_MARKERS.includes(marker) ? `(?:^|[.!?,] )${marker}(?=[,.?])` : `\\b${marker}\\b`;
      return { marker, occurrenceCount: countMatches(text, new RegExp(source, 'gm')) };
    })
    .filter(({ occurrenceCount }) => occurrenceCount >= MIN_MARKER_OCCURRENCE_COUNT)
    .sort((left, right) => right.occurrenceCount - left.occurrenceCount)
    .slice(0, MAX_MARKER_COUNT)
    .map(({ marker }) => marker);
}

/** Returns null when `englishTexts` hold too few punctuated words to measure. */
export function measureSpeakingStyle(englishTexts: readonly string[]): SpeakingStyle | null {
  const text = englishTexts.join('\n');
  const sentences = splitIntoSentences(text).filter((sentence) => {
    const sentenceWordCount = countWords(sentence);
    return sentenceWordCount > 0 && sentenceWordCount <= MAX_SENTENCE_WORD_COUNT;
  });
  const wordCount = countWords(sentences.join(' '));
  if (wordCount < MIN_WORD_COUNT) return null;

  const questionCount = sentences.filter((sentence) => sentence.includes('?')).length;
  const normalizedText = text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\bok(?:ay)?,? so\b/g, 'okay so');
  return {
    wordsPerSentence: Math.round(wordCount / sentences.length),
    contractionRatio: calculateMatchRatio(normalizedText, CONTRACTED_PATTERN, UNCONTRACTED_PATTERN),
    questionRatio: Number((questionCount / sentences.length).toFixed(2)),
    firstPersonRatio: calculateMatchRatio(normalizedText, FIRST_PERSON_PATTERN, SECOND_PERSON_PATTERN),
    discourseMarkers: findHabitualMarkers(normalizedText),
  };
}
