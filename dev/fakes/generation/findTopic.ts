import { COMMON_WORDS, NUMBER_WORDS } from './vocabulary.ts';

const MAX_TOPIC_WORD_COUNT = 2;
const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}'’-]{1,24}|[^\s]/gu;
// A noun phrase usually follows a determiner or a preposition, and a verb follows a subject.
const DETERMINER_PATTERN = /^(?:a|an|the|my|your|their|her|his|our)$/;
const PREPOSITION_PATTERN = /^(?:about|of|on|for|with)$/;
const SUBJECT_PATTERN = /^(?:i|you|we|they|he|she|it|to|people|always|never|just|can|should|don['’]t)$/;

function isContentWord(token: string): boolean {
  return (
    /^\p{L}[\p{L}\p{M}-]+$/u.test(token) &&
    !/(?:ed|ly)$/.test(token) &&
    !COMMON_WORDS.has(token) &&
    !NUMBER_WORDS.includes(token)
  );
}

/** The likeliest noun phrase, such as "ramp-up sets". Repeated words and compound terms are preferred. */
export function findTopic(summary: string): string {
  const tokens: string[] = summary.toLowerCase().match(TOKEN_PATTERN) ?? [];
  const candidates = tokens.flatMap((token, index) => {
    const previousToken = tokens[index - 1] ?? '';
    if (!isContentWord(token) || isContentWord(previousToken) || SUBJECT_PATTERN.test(previousToken)) return [];
    const words = tokens.slice(index, index + MAX_TOPIC_WORD_COUNT).filter(isContentWord);
    const occurrenceCount = tokens.filter((otherToken) => words.includes(otherToken)).length;
    const hasDeterminer = DETERMINER_PATTERN.test(previousToken);
    const nounWeight = hasDeterminer || PREPOSITION_PATTERN.test(previousToken) ? 2 : 1;
    const text = (hasDeterminer ? ['the', ...words] : words).join(' ');
    return [{ text, score: occurrenceCount * (token.includes('-') ? 3 : nounWeight) }];
  });
  return candidates.sort((left, right) => right.score - left.score)[0]?.text ?? 'this';
}
