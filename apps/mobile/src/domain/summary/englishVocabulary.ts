import { createWordSet } from './patterns.ts';

export const NUMBER_WORDS =
  createWordSet(`one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand
  million half twice double percent`);

export const STOP_WORDS =
  createWordSet(`a about actually after all also am an and any are as at be because been before being
  but by can can't could did didn't do does doesn't doing don't even every for from get gets go goes going gonna got had
  has have he he's her here here's him his how i i'd i'll i'm i've if in into is isn't it it's its just kind know like
  lot made make maybe me more most much my no not now of off oh okay on only or other our out over really right said
  say she she's should since so some something still stuff than that that's the their them then there there's these
  they they're thing things think this those though to too unless until up us very want was way we we're well were what
  what's when where whether which while who why will with without would yeah you you're your`);

/** Content words that occur in a memo on any subject, so they do not show that two sentences are related. */
export const GENERIC_WORDS =
  createWordSet(`again ago almost already always anything around back bad big came come day days
  down enough everybody everyone everything first good great guy hour hours keep last later let little long look many might minute
  minutes month morning need needs never new next night nobody nothing people pretty probably put same second seconds see
  show take talk tell time times today told tomorrow tonight took try video week whole won't year years yesterday yet`);

// The rest are regular expression sources.
export const NUMBER = `(?:\\d|(?:${[...NUMBER_WORDS].join('|')}) )`;
export const CONTRACTION = "(?:'(?:m|s|re|ve|d|ll))?";
export const PRONOUN = `(?:i|you|we|they|he|she|it)${CONTRACTION}`;
export const SUBJECT = `(?:${PRONOUN}|(?:that|there|here)${CONTRACTION}|the|my|your|this|people|most|every(?:one|body)|nobody|if|when|what|now)`;
export const VIDEO = '(?:video|reel|short|tiktok|post|content|series|skit|sketch|tutorial|episode|explainer|rant)';
export const POINT =
  '(?:point|thing|trick|problem|truth|key|lesson|fix|secret|takeaway|answer|rule|mistake|reason|idea|tip)';
export const INTERJECTION =
  '(?:oh my (?:god|gosh)|ugh+|whew|phew|oof|oops|whoops|whoa|ooh|ow|ouch|jeez|yikes|excuse me|oh (?:no|shoot|crap|wow|man|look))';
export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const RECENT_TIME = `(?:today|yesterday|tonight|earlier|the other (?:day|night)|this (?:morning|afternoon|week(?:end)?)|last (?:night|week(?:end)?)|on ${WEEKDAY})`;
export const AUXILIARY = "(?:is|are|was|were|has|should|can|will|isn't|aren't|doesn't|won't|can't)";
export const PAST_VERB =
  "(?:\\S{2,}[^e\\s]ed|was|were|had|got|went|came|saw|said|told|took|made|did|kept|found|bought|thought|spent|didn't|couldn't|wasn't)";
