// Believable replies, built from the request's own text with English templates.
import type { Platform } from '@creator/contracts/platforms';
import { calculateTargetWordCount, countWords, type Tone } from '@creator/contracts/scripts';
import type {
  PostDraftsReply,
  PostDraftsRequest,
  ScriptReply,
  ScriptRequest,
  VideoHooksReply,
  VideoHooksRequest,
} from '../../../apps/server/src/adapters/generation/GenerationProvider.ts';
import { findTopic } from './findTopic.ts';

const TRANSITIONS: Record<Tone, string> = {
  straightUp: 'Here’s the short version.',
  spicy: 'Somebody had to say it.',
  controversial: 'Most people get this backwards.',
  teacher: 'Let me walk you through it.',
  storyteller: 'So picture this.',
  hype: 'You are going to love this.',
};
const BODY_CUES = ['Lean in', 'Show it', 'Count on your fingers', 'Change the angle', 'Hold it up', 'Slow down'];
const CLOSING_LINE = 'Save this for next time.';
const SUPPORTING_SENTENCES = [
  'It sounds too simple to matter.',
  'That’s why most people skip it.',
  'Start with the smallest version you can do today.',
  'Keep everything else the same.',
  'Then notice what changes.',
  'The first try will feel a little strange.',
  'Give it a fair shot anyway.',
  'You don’t need new gear or a new plan.',
  'You need one change that you’ll repeat.',
  'Write down how it went, while you still remember.',
  'If it helps, keep it.',
  'If it doesn’t, you’ve lost almost nothing.',
  'The usual advice sticks around because it’s familiar.',
  'Familiar and useful are different things.',
  'So test it on yourself before you believe anyone, me included.',
  'Pick a day and put it in your calendar.',
  'Tell a friend, so that you show up.',
  'Don’t add anything until this part feels easy.',
  'When it gets boring, it’s starting to work.',
  'That’s the point where people quit.',
  'Stay with it a little longer than they do.',
  'Then come back and tell me what happened.',
  'I read every comment, and I want the honest answer.',
  'Your version may end up better than mine.',
  'That would make my week.',
  'Either way, you’ll know instead of guessing.',
  'And knowing is what makes the next step obvious.',
  'One small test beats a month of thinking about it.',
];
const WORDS_PER_BEAT = 20;

function splitSentences(text: string): string[] {
  return text
    .split(/(?<=[.!?。])\s*(?=\D)/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}

export function writeFakeVideoHooks({ summary }: VideoHooksRequest): VideoHooksReply {
  const topic = findTopic(summary);
  const quantity =
    summary.match(/\b(\d{1,9}|two|three|four|five|six|ten|twenty|thirty) [a-z-]{1,20}/gi)?.at(-1) ?? '[your number]';
  return {
    videoHooks: [
      { type: 'question', text: `Why does nobody talk about ${topic}?` },
      { type: 'contrarian', text: `Forget what you heard about ${topic}.` },
      { type: 'stat', text: `My case for ${topic}: ${quantity}.` },
      { type: 'story', text: `I almost ignored ${topic}.` },
      { type: 'mistake', text: `You’re getting ${topic} wrong.` },
      { type: 'list', text: `3 things to know about ${topic}.` },
      { type: 'howTo', text: `How to start with ${topic} today.` },
      { type: 'resultFirst', text: `This is what ${topic} did for me.` },
      { type: 'challenge', text: `Try ${topic} for one week.` },
    ],
  };
}

export function writeFakeScript({ summary, videoHook, tone, lengthSeconds, rewrite }: ScriptRequest): ScriptReply {
  const topic = findTopic(summary);
  const openingLine = videoHook?.text ?? `Let’s talk about ${topic}.`;
  const ideaSentences = splitSentences(summary);
  let remainingWordCount = calculateTargetWordCount(lengthSeconds) - countWords(`${openingLine} ${CLOSING_LINE}`);
  const bodyTexts = [''];
  for (const sentence of [
    TRANSITIONS[tone],
    ...(rewrite?.kind === 'reshape' ? ideaSentences.toReversed() : ideaSentences),
    ...SUPPORTING_SENTENCES,
  ]) {
    if (countWords(sentence) > remainingWordCount) continue;
    remainingWordCount -= countWords(sentence);
    const currentText = bodyTexts.pop() ?? '';
    const joinedText = `${currentText} ${sentence}`.trim();
    bodyTexts.push(...(countWords(joinedText) <= WORDS_PER_BEAT ? [joinedText] : [currentText, sentence]));
  }
  return {
    beats: [
      {
        cueText: 'Straight to lens',
        spokenText: openingLine,
        overlayText: topic.charAt(0).toUpperCase() + topic.slice(1),
      },
      ...bodyTexts.map((spokenText, index) => ({
        cueText: BODY_CUES[index % BODY_CUES.length] ?? '',
        spokenText,
        overlayText: index === 1 ? 'Try this' : '',
      })),
      { cueText: 'Point at the lens', spokenText: CLOSING_LINE, overlayText: 'Save this' },
    ],
  };
}

export function writeFakePostDrafts({ summary, niche, platforms }: PostDraftsRequest): PostDraftsReply {
  const topic = findTopic(summary);
  const topicHashtag = topic.replace(/[^\p{L}\p{N}]/gu, '');
  const drafts: Record<Platform, Omit<PostDraftsReply['postDrafts'][number], 'platform'>> = {
    tiktok: { title: null, caption: `Try ${topic} and tell me how it goes.`, hashtags: [`${niche}tok`, topicHashtag] },
    instagram: {
      title: null,
      caption: `Everything I know about ${topic}. Save this for later.`,
      hashtags: [niche, topicHashtag],
    },
    youtube: {
      title: `The short guide to ${topic}`,
      caption: `My take on ${topic}, start to finish.`,
      hashtags: ['shorts'],
    },
    x: { title: null, caption: `Most people overlook ${topic}. Here’s why I don’t.`, hashtags: [] },
  };
  return { postDrafts: [...new Set(platforms)].map((platform) => ({ platform, ...drafts[platform] })) };
}
