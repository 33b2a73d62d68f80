import type { LanguageRules } from './LanguageRules.ts';
import {
  CLAUSE_PUNCTUATION_PATTERN,
  createBoundaryPattern,
  createFillerPattern,
  createPhrasePattern,
  createPrefixPattern,
  createSuffixPattern,
  createWordSet,
} from './patterns.ts';

const NUMBER_WORDS = createWordSet(`one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand
  million half twice double percent`);

const STOP_WORDS = createWordSet(`a about actually after all also am an and any are as at be because been before being
  but by can can't could did didn't do does doesn't doing don't even every for from get gets go goes going gonna got had
  has have he he's her here here's him his how i i'd i'll i'm i've if in into is isn't it it's its just kind know like
  lot made make maybe me more most much my no not now of off oh okay on only or other our out over really right said
  say she she's should since so some something still stuff than that that's the their them then there there's these
  they they're thing things think this those though to too unless until up us very want was way we we're well were what
  what's when where whether which while who why will with without would yeah you you're your`);

const NUMBER = `(?:\\d|(?:${[...NUMBER_WORDS].join('|')}) )`;
const CONTRACTION = "(?:'(?:m|s|re|ve|d|ll))?";
const PRONOUN = `(?:i|you|we|they|he|she|it)${CONTRACTION}`;
const SUBJECT = `(?:${PRONOUN}|(?:that|there|here)${CONTRACTION}|the|my|this|people|most|every(?:one|body)|nobody|if|when|what|now)`;
const VIDEO = '(?:video|reel|short|tiktok|post|content|series)';
const INTENTION = '(?:i|we) (?:really )?(?:want to|wanna|should|could|need to|have to|gotta)';
const POINT = '(?:point|thing|trick|problem|truth|key|lesson|fix|secret|takeaway|answer|rule|mistake|reason|idea)';
/** A word that a clause can follow within one sentence, as in "the mistake I made" or "she realized it's late". */
const CLAUSE_INTRODUCER = `(?:${[...STOP_WORDS].filter((word) => !['it', 'them', 'up', 'out'].includes(word)).join('|')}|${POINT}s?|time|day|advice|question|everything|anything|once|thought|thinks|says|swears?|means?|feels?|wish|guess|sure|reali[sz]ed?|noticed?|learned|assumes?|(?:the|every) \\S+)`;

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
      `(?<=\\b(?:for|by|in|at|about|after|is|was|it's|takes|took|costs?|spends?|spent|had|have|got) )like(?= ${NUMBER})`,
      `(?<=\\b(?:and|but|so|because) )like(?= ${SUBJECT} )`,
    ),
  ],
  openerPattern: createPrefixPattern(
    'ok(?:ay)?|alright|all right|yeah|yep|oh|ah|hey|(?:hello|testing)(?=,? (?:hello|testing|okay|so)\\b)|anyways?|honestly|and(?: also)?',
    "you know what's (?:crazy|wild|funny|weird)(?: is)?\\??",
    'sorry(?=,(?: \\S+){3})',
    'so(?! (?:many|much|far|few|little|often)\\b)',
    "(?:well|right|look|listen|wait|no wait|actually|also|like|i don't know)(?=,)",
    `(?:well|like|right|sorry|i don't know)(?= (?:so|maybe|${PRONOUN}) )`,
  ),
  closerPattern: createSuffixPattern(
    'or whatever|or something(?: like that)?|and stuff(?: like that)?|i guess|(?:so|but|and) yeah|yeah',
    '(?<!\\b(?:think|thought|say|said|do|did|doing|hope|guess|even|or|you|me|more|less) )so',
    "(?<=, )(?:you know|right)\\??|(?<=, )(?:i don't know|anyway)",
    "(?:okay|anyway|so|yeah),? (?:that's (?:it|all|the (?:idea|video))|bye)",
  ),
  leadInPattern: createPrefixPattern(
    'note to self',
    `(?:(?:quick|new|another|random) )?${VIDEO} idea(?: (?:about|is))?`,
    '(?:quick|new|another|random) (?:idea|thought|one)',
    `(?:i (?:just )?(?:had|have|got) (?:an|this) )?idea for (?:a|the next) ${VIDEO}(?: (?:about|on))?`,
    '(?:idea|thought)(?=[,:.])|i (?:just )?(?:had|have|got) (?:an|a|this) (?:idea|thought)(?! (?:to|for|of|that|about) )',
    `(?:${INTENTION} )?(?:do|make|film) (?:a ${VIDEO}|the thing) (?:about|on)`,
    `${INTENTION} (?:(?:make|film) (?:one|something)|do one|talk) about`,
    "i(?:'ve been| was| keep|'m) (?:just )?thinking(?: (?:about(?: how)?|that))?(?! of )",
    'i (?:just )?reali[sz]ed(?: that)?',
    '(?:but )?(?:(?:the|my) (?:whole |main )?)?(?:point|idea|thing|takeaway|lesson|video|angle) (?:here )?(?:is|being)(?: that| about)?(?! (?:to|not) )',
    "what i(?:'m trying| was trying| want(?:ed)?) to say (?:is|was)(?: that)?",
    '(?:the other day |today |yesterday )?(?:someone|somebody|people|a \\S+) (?:asked|keeps? asking)(?: me)?(?= (?:why|how) )',
    "(?:but )?here's the (?:thing|idea)",
  ),
  asidePattern: createPhrasePattern(
    "^(?:testing.{0,24}|hang on|hold on|one sec(?:ond)?|let me think|let's see|i don't know|never mind|whatever|sorry|right|wait|bye|cool|what else)[.!?…]*$",
    `^(?:i think )?(?:that's (?:it|all|about it|pretty much it|the (?:idea|take|${VIDEO}))(?: for now)?[,.!]? ?)+$`,
    '^(?:(?:wait,? )?this is (?:good|a good one)|something (?:about|like) that)[.!]?$',
    "^i(?:'m| am) (?:just )?(?:driving|walking (?:the dog|home|back|to)|(?:sitting )?in (?:the|my) car|on (?:my way|the (?:bus|train)))(?:(?! and ).){0,40}$",
    '^(?:remind me to|i (?:also |still )?(?:need|have) to (?:pick up|call|remember to|go now)|gotta go|let me start (?:over|again))',
    `^(?:maybe |i think )?(?:(?:that|this|it) )?(?:could|might|would) (?:be|make) (?:something|(?:a )?(?:good|fun|cool|great)(?: (?:one|${VIDEO}))?|a ${VIDEO})[.!]?$`,
    '^(?:hang|hold) on,.{0,40}$|^sorry,? (?:about the \\S+|\\S+ \\S+)$',
  ),
  claimPattern: createPhrasePattern(
    `the (?:\\S+ )?${POINT} (?:is|was|i|people|that)`,
    "should(?:n't)?|(?:don't|do not) (?:need|have to)|stop(?:ped)?|never|instead|myth|mistakes?|wrong|better than|beats",
    'nobody|every(?:one|body)|most people|turns out|why|how to|waste|overrated|underrated|biggest|worst|best',
  ),
  dependentStartPattern: createPrefixPattern(
    `(?:it|they|he|she|that|this|those|these)${CONTRACTION}`,
    'then|because|which|if|when|after|before|every time|or|plus|now|first|second|third|number \\S+',
    'i (?:was|just got) (?:at|in|on|out|back|home)',
  ),
  sentenceBoundaryPattern: createBoundaryPattern(
    `(?<!\\b(?:and|but|okay|yeah|anyway) )(?:(?:and )?(?:so|then)|but) (?:${SUBJECT}|yeah|instead|just|don't|stop)`,
    `and (?:${PRONOUN}|that's|now|nobody|every(?:one|body)|honestly|the ${POINT} is|(?:the|my) (?:\\S+ ){1,2}(?:said|told|asked|tried))`,
    "anyways? \\S+|oh and|okay (?:so|that's|bye)|remind me to|maybe (?:i|that|this)",
    `(?<!\\b${CLAUSE_INTRODUCER} )(?:the (?:whole )?${POINT} is|number (?:one|two|three|four|five)|turns out)`,
    `(?<!\\b${CLAUSE_INTRODUCER} )(?:(?:i|we|they|he|she)${CONTRACTION}|(?:it|that|there|here)'s|it (?:was|takes|took|costs?)|you (?:just|don't|can|should|need|have)|most people|nobody)`,
  ),
  titleBoundaryPatterns: [
    CLAUSE_PUNCTUATION_PATTERN,
    createBoundaryPattern(`because|but|which|even though|instead of|(?:and|so) ${SUBJECT}|and then`),
    createBoundaryPattern('and|when|while|if|until|unless|before|after|without|since|where'),
    createBoundaryPattern('for|with|in|on|at|from|by|that|than|like|every'),
  ],
  stopWords: STOP_WORDS,
  numberWords: NUMBER_WORDS,
};
