const FUNCTION_WORDS = new Set(
  `a about actually after all also always am an and any are as at be beat beats because been before being but by can could did do does
  doing even every everyone feel feels for from get gets go got had has have he her here him his how i if in into is it its just keep know
  last like make makes me more most my need never no not now of on only or our out people put ready really she should so some start
  stop than that the their them then there these they thing think this to too up us use very want was we were what when which who why
  will with wonders would you your one two three four five six seven eight nine ten twenty minutes month week day pounds`.split(
    /\s+/,
  ),
);
const MAX_TOPIC_WORD_COUNT = 3;

/** A run of content words, such as "ramp-up sets". Compound terms are preferred. */
export function findTopic(summary: string): string {
  const phrases = summary
    .toLowerCase()
    .replace(/[\p{L}\p{N}'’-]+/gu, (word) => (FUNCTION_WORDS.has(word) || /['’\d]|ed$/.test(word) ? '|' : word))
    .split(/[^\p{L} -]+/u)
    .map((phrase) => phrase.trim().split(/ +/).slice(0, MAX_TOPIC_WORD_COUNT).join(' ').slice(0, 60))
    .filter((phrase) => phrase !== '');
  return (
    phrases.find((phrase) => phrase.includes('-')) ??
    phrases.find((phrase) => phrase.includes(' ')) ??
    phrases[0] ??
    'this'
  );
}
