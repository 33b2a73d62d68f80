// Regular expression sources for the ways in which a speaker introduces the topic or the point.
import { POINT, RECENT_TIME, VIDEO } from './englishVocabulary.ts';

const HEDGE = '(?:(?:but|maybe|really|i think|i guess|i feel like),? )*';
const INTENTION = `${HEDGE}(?:(?:i|we) (?:(?:really|just|totally|kind of) )?(?:want(?:ed)? to|wanna|should|could|need to|have to|gotta)(?: (?:really|probably|just|totally|definitely))?|i'd (?:like|love) to|i'm (?:going to|gonna)|let's|what if (?:i|we))`;
const FORMAT = `(?:(?:a|an|another) (?:\\S+ ){0,2}?(?:${VIDEO}|thing|one|bit|piece|breakdown)|the thing|something|one)`;
const QUESTION_WORD = '(?:how|why|what|when|where)';

/** What follows these is the subject of the video. */
export const TOPIC_LEAD_INS = [
  `(?:(?:quick|new|another|random) )?(?:${VIDEO}|bit) idea(?: (?:about|is))?`,
  `(?:i (?:just )?(?:had|have|got) (?:an|this) )?idea for (?:a|the next) ${VIDEO}(?: (?:about|on|where))?`,
  `(?:${INTENTION} |maybe )?(?:do|did|make|made|film|shoot|post) ${FORMAT} (?:about|on|where|called|showing|explaining)(?: how(?! (?:to|much|many|i) ))?`,
  `${INTENTION} (?:talk about(?: how(?! (?:to|much|many|i) ))?|(?:do|make) a list of|walk (?:people|them|everyone) through|(?:teach|show) (?:people|them|everyone)(?= (?:the|my) )|tell (?:people|everyone)(?: (?:that|to))?)`,
  `${INTENTION} (?:show|explain|teach|cover|break down)(?: (?:people|everyone|them|beginners))?(?: that|(?= (?:${QUESTION_WORD}|the difference) ))`,
  `${HEDGE}i (?:want to|wanna|should) (?:do|make|film)(?= (?:a|an) )`,
  `${HEDGE}there's (?:probably |definitely )?a (?:\\S+ )?${VIDEO} (?:in|about|here about)(?! (?:that|this|there|it)\\b)`,
  `${HEDGE}(?:the|my) (?:whole |main |next )?(?:point|idea|takeaway|lesson|angle|premise|take|advice|tip|${VIDEO}) (?:here )?(?:is|being|would be|could be|should be)(?: (?:that|about|just))?(?! (?:to|not|too|so) )`,
  '(?:point being|hot take|unpopular opinion|psa|bottom line|(?:the )?moral of the story)(?: is)?',
  `${HEDGE}what i(?:(?:'m trying| was trying| want(?:ed)?) to (?:say|show|get across)|'m (?:getting at|saying)) (?:is|was)(?: that)?`,
];

/** What follows these is an observation, which is the subject only when nothing states it better. */
export const THOUGHT_LEAD_INS = [
  '(?:quick |voice )?note (?:to self|for later)|(?:quick|new|another|random) (?:idea|thought|one|note)(?: before (?:i|my) [a-z]+)?',
  '(?:i )?(?:just )?thought (?:of|about) this(?: (?:in|on|at) (?:the|my) [a-z]+)?|picture this|hear me out',
  '(?:idea|thought)(?=[,:.])|i (?:just )?(?:had|have|got) (?:an|a|this) (?:idea|thought)(?! (?:to|for|of|that|about) )',
  "(?:but )?i(?:'ve been| was| keep|'m) (?:just )?thinking(?: (?:about(?: how)?|that))?(?! of )",
  "(?:but )?(?:i(?:'ve)? (?:just )?(?:reali[sz]ed|noticed|keep noticing)|it (?:just )?(?:hit|occurred to) me)(?: that)?",
  `(?:${RECENT_TIME} )?(?:someone|somebody|people|everyone|a \\S+) (?:asked|always asks?|keeps? asking)(?: me)?(?: ${RECENT_TIME})?(?= (?:why|how) )`,
  '(?:but )?(?:it|that|which) (?:just )?(?:made me (?:think|reali[sz]e)|got me thinking|reminded me)(?: (?:about how|about|that))?(?! of )',
  'this (?:is|might be|sounds) (?:kind of |a bit |so |really )?(?:random|dumb|stupid|obvious|niche|weird|silly),? but',
  "(?:but )?(?:here's the (?:thing|idea)|(?:the )?(?:thing|point) is(?: that)?(?! (?:to|not) ))",
];

/** The summary keeps these, since they carry meaning, but a title starts after them. */
export const CLAIM_LEAD_INS = [
  `(?:but )?(?:(?:the|my|one) (?:\\S+ ){0,2}${POINT}|something|what) (?:(?:i|we|that|nobody|no one|people|most) (?:\\S+ ){1,7})?(?:is|was) that`,
  '(?:but )?(?:it )?turns out(?: that)?|(?:but )?i (?:just |really |honestly )?(?:think|feel like|guess|swear)(?: that)?',
  'the (?:title|hook) (?:is|would be|could be|should be)',
  'but|also|actually|really|seriously|maybe',
];
