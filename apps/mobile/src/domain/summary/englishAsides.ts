// Regular expression sources for what a speaker says besides the idea.
import { RECENT_TIME, VIDEO, WEEKDAY } from './englishVocabulary.ts';

const SPEAKER_IS = "(?:(?:i'm|i am|we're) )(?:(?:just|still|currently|finally|almost|already) )?";
const MOVEMENT =
  '(?:driving|walking|sitting|standing|lying|waiting|leaving|heading|headed|pulling (?:in|into|up)|parked|stuck|folding|about to|making (?:dinner|lunch|breakfast|coffee|tea)|doing (?:the )?(?:dishes|laundry)|eating (?:lunch|dinner|breakfast)|getting ready)';
const OBLIGATION =
  "(?:(?:i|we) (?:(?:also|still|really) )*(?:need to|have to|gotta|should(?: probably| really)?|must|forgot(?: to)?)|i've got to|^gotta|^need to)";
const ERRAND =
  '(?:pick up|drop off|call|text|email|buy|order|book|return|renew|cancel|pay|charge|feed|move|unpack|reschedule|remember|get|grab|go|run|eat|sleep|shower|send|take)';

/** Sentences that are never part of an idea. */
export const ASIDES = [
  "^(?:testing.{0,24}|hang on|hold on|one sec(?:ond)?|let me think|let's see|i don't know|never mind|whatever|sorry|right|wait|bye|cool|done|shoot|thanks|thank you|what else|there (?:he|she|it) is)[.!?…]*$",
  `^(?:i think )?(?:that's (?:it|all|about it|pretty much it|the (?:whole )?(?:idea|take|thing|bit|${VIDEO}))(?: for now)?[,.!]? ?)+$`,
  '^(?:(?:wait,? )?this is (?:good|a good one)|something (?:about|like) that|something along those lines)[.!]?$',
  "^i(?:'m| am) (?:just )?(?:driving|walking (?:the dog|home|back|to)|(?:sitting )?in (?:the|my) car|on (?:my way|the (?:bus|train)))(?:(?! and ).){0,40}$",
  '^(?:remind me to|i (?:also |still )?(?:need|have) to (?:pick up|call|remember to|go now)|gotta go|let me start (?:over|again))',
  `^(?:maybe |i think )?(?:(?:that|this|it) )?(?:could|might|would) (?:be|make) (?:something|nothing|dumb|stupid|(?:a )?(?:good|fun|funny|cool|great)(?: (?:one|${VIDEO}))?|a ${VIDEO})[.!]?$`,
  '^(?:hang|hold) on,.{0,40}$|^sorry,? (?:about the \\S+|\\S+ \\S+)$',
  "^(?:i don't know|(?:i'm )?not sure) if (?:this|that)(?: is|'s) (?:\\S+ ){0,2}\\S+$",
  "^(?:what was (?:it|that|the \\S+(?: \\S+)?)|how (?:do|should) i (?:say|put|explain|start) (?:this|it)|that's the (?:one|ending|gist)|does that make sense)[.?]?$",
];

/** Where the speaker is, or has just been. */
const SCENE_REMARKS = [
  `^(?:${SPEAKER_IS}|just )${MOVEMENT}|^${SPEAKER_IS}(?:(?:at|in|on) (?:the|my|work|line|bed)|outside|out for|home|here|between)`,
  `^${MOVEMENT} (?:in the car|in traffic|in line|to work|home|back|outside)`,
  '^(?:(?:i|we) )?just (?:got (?:back|home|out|off|to|done)|left|finished|wrapped|dropped|landed|woke)|^(?:\\S+ ){1,3}just (?:ended|finished|left)',
];

/** Wording that is typical of a digression, but that an idea can have too. */
export const DIGRESSIONS = [
  ...SCENE_REMARKS,
  // Errands and appointments.
  '^(?:back to|time (?:to|for)) (?:\\S+ ){0,2}\\S+$|^add .* to (?:the|my) (?:\\S+ )?list',
  `${OBLIGATION} ${ERRAND}|^i (?:forgot|left|lost|can't find) (?:my|the)|^(?:we're|i'm) (?:almost )?out of`,
  `^(?:also,? |don't forget ).*(?:again|tomorrow|tonight|due|${WEEKDAY})|^(?:where|did) (?:did )?i (?:park|put|leave|lock)|^where(?:'s| is| are) my`,
  "(?:i've got|i have|i got) (?:a|an|another) (?:meeting|call|class|client|appointment)|what time is it|(?:is that|is this|that's|this is) my (?:exit|floor|stop|train|bus|ride|turn|timer)",
  `^(?:(?:also|still),? (?:i |we )?|(?:i|we) (?:also|still) )(?:need|have to|gotta|owe)|be right (?:there|back)|don't forget[.!]|gotta (?:go|run)[.!]|^is it ${WEEKDAY}`,
  // The speaker's condition and surroundings.
  "^(?:(?:i )?had an? |what an? |it's been an? )?(?:long|weird|rough|crazy|busy|slow) (?:day|week|morning|night|shift)|^still \\S+ing|(?:is|are|'s) finally",
  "i'm (?:so |really |super |kind of |gonna be |going to be |running )?(?:late|tired|exhausted|starving|hungry|freezing|sore|out of breath|half asleep)(?! of)|^can't sleep",
  "it's (?:so |really |super |still |starting to )?(?:rain(?:ing)?|snow(?:ing)?|pouring|freezing|windy|(?:hot|cold|loud|nice) (?:out|in here|today))|traffic is|^it's (?:like |almost )?(?:midnight|late|early|\\S+ (?:[ap]\\.?m|in the morning))",
  "my (?:battery|phone|voice|coffee|tea|uber|ride|food|order|neighbou?r|next \\S+)(?:'s| is) (?:at|about|going|gonna|getting|dying|gone|shot|cold|here|ready)",
  "(?:is|'s|are) (?:barking|crying|ringing|beeping|calling|honking|knocking|waking up|awake|here)[,.!]|(?:at|get) the door|cut me off|light's green",
  // Talk about the memo, or to someone else.
  `^that(?:'s|'d be| would be) an? (?:\\S+ ){0,2}${VIDEO}`,
  "bear with me|(?:can|can't) hear (?:this|me)|before i forget|(?:don't|i'll) forget this|record(?:ing)? this|voice memo|one sec(?:ond)?[,.!]|ignore the noise",
  "i'll (?:\\S+ ){1,5}(?:later|tomorrow)|sorry (?:if|about|for)|^(?:sorry|hold on|hang on|wait,)|^this(?: one)?(?: is|'s) for (?:(?:the|my) .*(?:account|channel|page)|\\S+day|next week|later)",
  '^\\S+, (?:can|could|will) you|^(?:no|yes|not now),? (?:sweetie|honey|buddy|babe|thanks)|on the phone[.!]|^\\S+, (?:no|stop|leave it|get down|drop it|come here)',
];

/** The grammar of a remark about the moment of speaking, whatever its subject. */
export const SITUATIONAL_REMARKS = [
  // An action in progress, or one that just happened.
  "^(?:\\S+ ){0,3}\\S+(?:'s|'re|'m| is| are) (?:(?:still|just|already|finally) )?(?!\\S*thing)\\S{2,}ing",
  '^(?:\\S+ ){1,3}just (?:\\S+[^e]ed|got|went|fell|came|woke|ran|hit|put|saw|left|threw|ate)|^some(?:one|body)',
  // A plan for later.
  `^(?:i|we) (?:really )?(?:need|have to|gotta|owe)|i'll be|tomorrow|tonight|o'clock|(?:is|'s|by|for|it) ${WEEKDAY}`,
  // The state of something nearby.
  "^(?:that|there)'s (?:the|my) (?:\\S+ )?\\S+$|^that \\S+ was|by the way|^(?:\\S+ ){1,6}(?:here|today|though)[.!]$",
  "^(?:this|these) (?:\\S+ )?\\S+(?:'s| is| are) (?:so|still|already|almost|really|taking)|^(?:where|did i|is (?:that|it)|why is (?:it|this)|who's|what's that)",
];

/** How to film the idea. It belongs in the summary, but makes a poor title. */
export const PRODUCTION_NOTES = [
  "^(?:maybe )?(?:i|we)(?:'d|'ll| could| can| might| would| should| want to| wanna)|^maybe|^could (?:be|do)|i (?:can|could) show",
];

/** An anecdote's setting, which rarely states its point. */
export const NARRATION = [
  RECENT_TIME,
  "^(?:i|we) (?:was|were|had|went|saw|got|kept)|(?:was|'s|'m) like|(?:came|comes|walked) in(?:to)?|in the comments",
];
