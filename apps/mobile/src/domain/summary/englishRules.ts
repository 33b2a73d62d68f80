import { ASIDES, DIGRESSIONS, NARRATION, PRODUCTION_NOTES, SITUATIONAL_REMARKS } from './englishAsides.ts';
import { CLAIM_LEAD_INS, THOUGHT_LEAD_INS, TOPIC_LEAD_INS } from './englishLeadIns.ts';
import {
  AUXILIARY,
  CONTRACTION,
  GENERIC_WORDS,
  INTERJECTION,
  NUMBER,
  NUMBER_WORDS,
  PAST_VERB,
  POINT,
  PRONOUN,
  RECENT_TIME,
  STOP_WORDS,
  SUBJECT,
  VIDEO,
} from './englishVocabulary.ts';
import type { LanguageRules } from './LanguageRules.ts';
import {
  CLAUSE_PUNCTUATION_PATTERN,
  createBoundaryPattern,
  createFillerPattern,
  createPhrasePattern,
  createPrefixPattern,
  createSeparatorPattern,
  createSuffixPattern,
} from './patterns.ts';

const CONTENT_WORD = `(?!(?:${[...STOP_WORDS].join('|')}) )\\S+`;
/** A word that a clause can follow within one sentence, as in "the mistake I made" or "she realized it's late". */
const CLAUSE_INTRODUCER = `(?:${[...STOP_WORDS].filter((word) => !['it', 'them', 'up', 'out', 'too'].includes(word)).join('|')}|${POINT}s?|time|day|advice|question|everything|anything|once|thought|thinks|knows|tells? (?:you|them)|(?:figured|found|turns) out|explain|ask|asked|see|wonder|reasons?|says|swears?|means?|feels?|wish|guess|sure|reali[sz]ed?|noticed?|learned|assumes?|(?:the|every) \\S+|(?:and|but|so) ${RECENT_TIME})`;

export const ENGLISH_RULES: LanguageRules = {
  fillerPatterns: [
    createFillerPattern('u+[hm]+', 'erm+', 'h+m+', 'mhm', 'basically', 'literally'),
    createFillerPattern(
      'is (?:this|it) (?:thing on|recording)\\??',
      '(?:sorry,? )?(?:where was i|what was i (?:saying|(?:going to|gonna) say))(?:\\?|(?=,| (?:oh|right|so|yeah|okay) ))',
      '(?:hang|hold) on(?: a sec(?:ond)?| one sec(?:ond)?)',
      'if that makes sense',
      'you know what i mean\\??',
      "(?<!\\b(?:do|did|don't|didn't|if|as|that|when|once|until|before|now|how|what|than|let|everything|everyone|someone|people|things) )you know(?! (?:how|what|what's|why|when|where|who|that|about|your|it) )(?![.?!])",
      '(?<!\\b(?:what|do|and) )i mean(?! (?:it|that|by)\\b)',
    ),
    createFillerPattern(
      '(?<=^|[,.?!] )(?:like|honestly|right|i guess|kind of|sort of)(?=,)',
      `(?<=\\b(?:for|by|in|at|about|after|is|was|it's|takes|took|costs?|spends?|spent|had|has|have|got) )like(?= ${NUMBER})`,
      `(?<=\\b(?:and|but|so|because) )like(?= ${SUBJECT} )`,
    ),
  ],
  capitalizedWordPattern: /(?<!\S)i(?=['’ ])/g,
  openerPattern: createPrefixPattern(
    '(?:ha)+|dude|(?:hi|man|guys|(?:good )?morning)(?=[,.!])',
    'ok(?:ay)?|alright|all right|yeah|yep|oh|ah|hey|(?:hello|testing)(?=,? (?:hello|testing|okay|so)\\b)|anyways?|honestly|and(?: also)?',
    "you know what's (?:crazy|wild|funny|weird)(?: is)?\\??",
    'so(?! (?:many|much|far|few|little|often)\\b)',
    "(?:well|right|look|listen|wait|no wait|actually|also|like|i don't know)(?=,)",
    `(?:well|like|right|sorry|i don't know)(?= (?:so|maybe|${PRONOUN}) )`,
  ),
  closerPattern: createSuffixPattern(
    'or whatever|or something(?: like that)?|and stuff(?: like that)?|i guess|(?:so|but|and|actually) yeah|yeah',
    "(?<!(?:\\b(?:is|are|was|be|not|feel|feels|looks?|totally|just|doing)|'s|'m|'re) )okay",
    '(?<!\\b(?:think|thought|say|said|do|did|doing|hope|guess|even|or|you|me|more|less) )so',
    "(?<=, )(?:you know|right)\\??|(?<=, )(?:i don't know|anyway)",
    "(?:okay|anyway|so|yeah),? (?:that's (?:it|all|the (?:idea|video))|bye)",
  ),
  markerPatterns: {
    topic: createPrefixPattern(...TOPIC_LEAD_INS),
    conclusion: createPrefixPattern('(?:so|but|and|actually),? (?:yeah|anyways?)|yeah,? so|anyways?|long story short'),
    thought: createPrefixPattern(...THOUGHT_LEAD_INS),
    interjection: createPrefixPattern(
      INTERJECTION,
      '(?:oh|shoot|crap|wow|god|man)(?=,(?! (?:and|also))| (?:the|this|my|i) )',
      'sorry(?=,(?: \\S+){3})|hey(?= \\S+,)',
    ),
    continuation: createPrefixPattern('and(?! (?:also|i (?:still )?(?:need|have) to) )'),
  },
  asidePattern: createPhrasePattern(...ASIDES),
  digressionPattern: createPhrasePattern(...DIGRESSIONS),
  situationalPattern: createPhrasePattern(...SITUATIONAL_REMARKS),
  substancePattern: createPhrasePattern(
    `you${CONTRACTION}|your|people|because|since|instead|better|worse|more|less|${NUMBER}(?!o'clock)\\S*`,
  ),
  backgroundPattern: createPhrasePattern(...PRODUCTION_NOTES, ...NARRATION),
  claimLeadInPattern: createPrefixPattern(...CLAIM_LEAD_INS),
  claimPattern: createPhrasePattern(
    `the (?:\\S+ )?${POINT} (?:is|was|i|people|that)`,
    "(?<!\\b(?:i|we) )should(?:n't)?|(?:don't|do not) (?:need|have to)|stop(?:ped)?|never|instead|myth|(?<!was a )mistakes?|wrong|better than|beats",
    'nobody|every(?:one|body)|most people|turns out|why|how to|waste|overrated|underrated|biggest|worst|best',
    '^(?:people|beginners|most \\S+|new \\S+s|your)|always|(?:is|are) actually',
    "^(?:\\S+ )?\\S+s (?:don't|can't|aren't)|(?:things|ways|questions|signs|reasons|tips|rules|places) (?:to|that|you|your|for)",
  ),
  advicePattern: createPrefixPattern(
    "you (?:should|need to|have to|can|don't (?:need|have to))|you're \\S+ing|never|always|stop|don't|how to|why",
  ),
  pastTensePattern: createPrefixPattern(`(?:\\S+ ){0,7}${PAST_VERB}`),
  dependentStartPattern: createPrefixPattern(
    `(?:it|they|he|she|that|this|those|these)(?!'s an? )${CONTRACTION}`,
    'then|because|which|if|when|after|before|every time|or|plus|now|first|second|third|number \\S+',
    'all|both|same|no|not|just|like|his|her|their|otherwise',
  ),
  personReferencePattern: createPrefixPattern(`(?:he|she|they)${CONTRACTION}|his|her|their`),
  sentenceBoundaryPattern: createBoundaryPattern(
    `(?<!\\b(?:and|but|okay|yeah|anyway) )(?:(?:and )?(?:so|then)|but) (?:${SUBJECT}|yeah|instead|just|don't|stop|never|always)`,
    `and (?:${PRONOUN}|that's|now|nobody|every(?:one|body)|honestly|the ${POINT} is|(?:the|my) (?:\\S+ ){1,2}(?:said|told|asked|tried))`,
    "(?<!\\b(?:so|but) )anyways? \\S+|oh and|okay (?:so|that's|bye|where|i|i'm|my|gotta)|remind me to|maybe (?:i|that|this)",
    `${INTERJECTION}|(?:hold|hang) on(?! to)|wait (?:is|where|what|did)|no (?:okay|sweetie|honey|buddy)|actually yeah|so anyways?`,
    "(?:oh|god|shoot) (?:the|this|my|i)|so maybe|(?<!\\b(?:and|when|if|because) )(?:i'm about to|(?:the|my) (?:cat|dog|baby|phone) just)|(?<!\\b(?:i|you|we) )gotta go",
    `and ${RECENT_TIME} ${PRONOUN}|(?<!\\b${CLAUSE_INTRODUCER} )(?:my \\S+(?:'s (?:at|about|here|dying)| thought| said)|${VIDEO} idea|also (?:i|we)${CONTRACTION})`,
    `(?<!\\b${CLAUSE_INTRODUCER} )(?:the (?:whole )?${POINT} is|number (?:one|two|three|four|five)|turns out)`,
    `(?<!\\b${CLAUSE_INTRODUCER} )(?:(?:i|we|they|he|she)${CONTRACTION}|(?:it|that|there|here)'s|you're|is (?:this|that) my|it (?:was|takes|took|costs?)|you (?:just|don't|can|should|need|have)|most people|nobody)`,
    `(?<!\\b(?:${CLAUSE_INTRODUCER}|looks?|totally) )(?:okay|alright|dude) \\S+`,
    // A noun phrase with its own verb, unless it is the object of a gerund, as in "rinsing your pasta is".
    `(?<!\\b(?:${CLAUSE_INTRODUCER}|\\S*(?<!th)ing|(?:who|that) \\S+) )(?:my|your|the) (?:${CONTENT_WORD} ){1,2}${AUXILIARY}`,
  ),
  clauseSeparatorPattern: createSeparatorPattern(`(?:and|but|so|because)(?= ${SUBJECT} )`),
  titleBoundaryPatterns: [
    CLAUSE_PUNCTUATION_PATTERN,
    createBoundaryPattern(`because|which|even though|instead of|(?:and|so) ${SUBJECT}|and then`),
    createBoundaryPattern('and|but|when|while|if|until|unless|before|after|without|since|where'),
    createBoundaryPattern('for|with|in|on|at|from|by|like|every'),
  ],
  stopWords: STOP_WORDS,
  genericWords: GENERIC_WORDS,
  numberWords: NUMBER_WORDS,
};
