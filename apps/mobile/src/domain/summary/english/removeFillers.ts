import { splitAfter } from './splitAfter.ts';
import { joinTokens } from './splitIntoWords.ts';
import type { TaggedWord } from './tagWords.ts';

const MIN_FILLER_PROBABILITY = 0.6;
/** Fillers whenever they stand between punctuation marks. */
const PARENTHETICAL_PATTERN =
  /^(?:like|you know|i mean|so yeah|note to self|where was i|is (?:this|it) (?:recording|thing on))$/;
/** Fillers where the model finds them to be. */
const DISCOURSE_MARKERS_PATTERN =
  /^(?:(?:like|you know|i mean|i guess|i don't know|kind of|sort of|basically|literally|honestly|actually|or whatever|or something|and stuff|ok|okay|yeah|right|well|anyway|so|and)(?: |$))+$/;
/** The start of a sentence's subject, or a subject and its verb, neither of which is a lead-in. */
const SENTENCE_CORE_PATTERN = /^(?:this|that|the|a|my|it|i(?: (?:do|did|make|made|have|got))?)$/;
/** A whole sentence that answers the one before it. */
const ANSWER_PATTERN = /^(?:no|nope|yes)$/;
const CORRECTION_PATTERN = / (?:no|sorry|wait|actually)$/;
/** After these, "like" and "kind of" often have their literal meaning. */
const LITERAL_CONTEXT_PATTERN = /^(?:i|we|they|don't|didn't|i'd|to|what|something|(?:look|feel|sound|seem|taste)s?)$/;
/** A word with one of these stays, so that the other of the pair is not left alone. */
const ENCLOSING_MARK_PATTERN = /[()"“”]/;

function isProbableFiller({ fillerProbability }: TaggedWord): boolean {
  return fillerProbability > MIN_FILLER_PROBABILITY;
}

/** Without "no, it's one part", the statement that it retracts would stand. */
export function isRetraction(words: readonly TaggedWord[]): boolean {
  return /^(?:or )?no (?:wait )?(?:it's|that's|i did|i didn't)(?: |$)/.test(joinTokens(words));
}

/** A run that ends in a content word has probably taken the subject, as in "Note to self, Jupiter". */
function isLeadIn(run: readonly TaggedWord[]): boolean {
  const { token = '', mark, isFunctionWord = false } = run.at(-1) ?? {};
  const hasLeadInEnd = isFunctionWord || mark !== '' || DISCOURSE_MARKERS_PATTERN.test(token);
  return hasLeadInEnd && !SENTENCE_CORE_PATTERN.test(joinTokens(run));
}

/** A wrong removal inside a sentence breaks it, so there `run` must also have the form of a filler. */
function canRemoveRun(run: readonly TaggedWord[], previousWord?: TaggedWord, nextWord?: TaggedWord): boolean {
  if (isRetraction(run)) return false;
  const endsWithMark = run.at(-1)?.mark !== '';
  const isRestart = run.some((word) => word.token === nextWord?.token && (word.isFunctionWord || endsWithMark));
  if (isRestart) return true;
  if (!previousWord) return nextWord ? isLeadIn(run) : !ANSWER_PATTERN.test(joinTokens(run));
  if (previousWord.mark !== '' && endsWithMark) return true;
  if (DISCOURSE_MARKERS_PATTERN.test(joinTokens(run))) return !LITERAL_CONTEXT_PATTERN.test(previousWord.token);
  return CORRECTION_PATTERN.test(joinTokens(run));
}

function removeCertainFillers(sentence: readonly TaggedWord[]): TaggedWord[] {
  return splitAfter(sentence, ({ mark }) => mark !== '')
    .flatMap((clause) => (PARENTHETICAL_PATTERN.test(joinTokens(clause)) ? [] : clause))
    .filter(({ token }) => token !== 'um');
}

function removeProbableFillers(words: readonly TaggedWord[]): TaggedWord[] {
  const runs = splitAfter(words, (word, nextWord) => isProbableFiller(word) !== isProbableFiller(nextWord));
  return runs.flatMap((run, index) =>
    run.every(isProbableFiller) && canRemoveRun(run, runs[index - 1]?.at(-1), runs[index + 1]?.[0]) ? [] : run,
  );
}

/** Removes hesitations, false starts, lead-ins and talk about the memo. */
export function removeFillers(sentence: readonly TaggedWord[]): TaggedWord[] {
  const remainingWords = new Set(removeProbableFillers(removeCertainFillers(sentence)));
  return sentence.flatMap((word, index) => {
    if (!remainingWords.has(word) && !ENCLOSING_MARK_PATTERN.test(word.text)) return [];
    const nextWord = sentence[index + 1];
    // The comma before a filler stays in "eggs, um, milk", but not in "about, um, milk".
    const hasStrayComma = word.isFunctionWord && nextWord !== undefined && !remainingWords.has(nextWord);
    return hasStrayComma ? { ...word, text: word.text.replace(/,$/, '') } : word;
  });
}
