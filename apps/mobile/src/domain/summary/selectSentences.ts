import { MAX_SUMMARY_LENGTH } from '@creator/contracts/limits';
import { shortenText } from './shortenText.ts';

const WEIGHTS = { title: 6, plan: 2, fact: 1.25, first: 0.75 };
/** English wording of the sentence that says what the video will be. */
const PLAN_PATTERN = /\b(?:I want to|I wanna|what if)\b/i;
/** A number, or a capitalized word that does not start the sentence. */
const FACT_PATTERN =
  /\d| \p{Lu}\p{L}|\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|twenty|thirt|forty|fift|hundred|thousand|million)(?:t?een|t?y)?\b/u;

/** The first five letters of each word that has as many, which excludes most function words in any language. */
function listKeywordStems(text: string): string[] {
  return [...new Set(text.toLowerCase().match(/(?<!\p{L})\p{L}{5}/gu))];
}

/** From 0 to 1 for each sentence: how many of its keywords the others share, relative to the one that shares most. */
function calculateCentralities(stemLists: string[][]): number[] {
  const stemCounts = new Map<string, number>();
  for (const stem of stemLists.flat()) stemCounts.set(stem, (stemCounts.get(stem) ?? 0) + 1);
  const overlaps = stemLists.map(
    (stems) => stems.reduce((sum, stem) => sum + Math.log2(stemCounts.get(stem) ?? 1), 0) / Math.sqrt(stems.length + 1),
  );
  const maxOverlap = Math.max(1, ...overlaps);
  return overlaps.map((overlap) => overlap / maxOverlap);
}

/** The most important sentences that fit in a summary, in their spoken order. */
export function selectSentences(sentences: readonly string[], title: string): string[] {
  const titleStems = listKeywordStems(title);
  const centralities = calculateCentralities(sentences.map(listKeywordStems));
  const candidates = sentences.map((sentence, index) => {
    let importance = centralities[index] ?? 0;
    for (const stem of listKeywordStems(sentence))
      if (titleStems.includes(stem)) importance += WEIGHTS.title / titleStems.length;
    if (PLAN_PATTERN.test(sentence)) importance += WEIGHTS.plan;
    if (FACT_PATTERN.test(sentence)) importance += WEIGHTS.fact;
    if (index === 0) importance += WEIGHTS.first;
    return { index, importance, text: shortenText(sentence, MAX_SUMMARY_LENGTH) };
  });

  const selection: typeof candidates = [];
  let remainingLength = MAX_SUMMARY_LENGTH;
  for (const candidate of candidates.sort((left, right) => right.importance - left.importance)) {
    if (candidate.text.length > remainingLength) continue;
    selection.push(candidate);
    remainingLength -= candidate.text.length + ' '.length;
  }
  return selection.sort((left, right) => left.index - right.index).map(({ text }) => text);
}
