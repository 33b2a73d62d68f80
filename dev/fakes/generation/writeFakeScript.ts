import {
  calculateTargetWordCount,
  countWords,
  fitsTargetLength,
  type BeatText,
  type Tone,
} from '@creator/contracts/scripts';
import type { ScriptReply, ScriptRequest } from '../../../apps/server/src/adapters/generation/GenerationProvider.ts';
import { findQuantity } from './findQuantity.ts';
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
const CLOSING_LINES = ['Save this for next time.', 'Send this to someone who needs it.'];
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

const STOCK_SENTENCES = new Set([...Object.values(TRANSITIONS), ...CLOSING_LINES, ...SUPPORTING_SENTENCES]);

function splitSentences(text: string): string[] {
  return Array.from(new Intl.Segmenter(undefined, { granularity: 'sentence' }).segment(text), ({ segment }) =>
    segment.trim(),
  );
}

function truncateWords(text: string, maxWordCount: number): string {
  let truncatedText = '';
  for (const { segment } of new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text)) {
    if (countWords(truncatedText + segment) > maxWordCount) break;
    truncatedText += segment;
  }
  return truncatedText.trim();
}

/** Fills beats with the sentences that fit in `maxWordCount`, in order. */
function groupSentences(sentences: string[], maxWordCount: number): string[] {
  const beatTexts: string[] = [];
  let remainingWordCount = maxWordCount;
  for (const sentence of sentences) {
    const wordCount = countWords(sentence);
    if (wordCount === 0 || wordCount > remainingWordCount) continue;
    remainingWordCount -= wordCount;
    const lastText = beatTexts.at(-1);
    if (lastText && countWords(lastText) + wordCount <= WORDS_PER_BEAT)
      beatTexts[beatTexts.length - 1] = `${lastText} ${sentence}`;
    else beatTexts.push(sentence);
  }
  return beatTexts;
}

/** Replaces the transition that starts the second beat, which is all that a fake tone changes. */
function revoiceBeats(beats: BeatText[], { tone, lengthSeconds }: ScriptRequest): BeatText[] {
  const revoicedBeats = beats.map((beat, index) => {
    if (index !== Math.min(1, beats.length - 1)) return beat;
    const text = Object.values(TRANSITIONS).reduce(
      (result, transition) => result.replace(transition, ''),
      beat.spokenText,
    );
    return { ...beat, spokenText: `${TRANSITIONS[tone]} ${text.trim()}`.trim() };
  });
  return fitsTargetLength(revoicedBeats, lengthSeconds) ? revoicedBeats : beats;
}

export function writeFakeScript(request: ScriptRequest, variantIndex = 0): ScriptReply {
  const { summary, videoHook, tone, lengthSeconds, rewrite } = request;
  if (rewrite?.kind === 'revoice' && fitsTargetLength(rewrite.beats, lengthSeconds))
    return { beats: revoiceBeats(rewrite.beats, request) };

  const topic = findTopic(summary);
  const targetWordCount = calculateTargetWordCount(lengthSeconds);
  const sourceTexts = rewrite?.beats.map((beat) => beat.spokenText) ?? [
    videoHook?.text ?? `Let’s talk about ${topic}.`,
    summary,
  ];
  const openingLine = truncateWords(sourceTexts[0] ?? '', targetWordCount / 2);
  const closingLine = CLOSING_LINES[variantIndex % CLOSING_LINES.length] ?? '';
  const ideaSentences = sourceTexts
    .slice(1)
    .flatMap(splitSentences)
    .filter((sentence) => !STOCK_SENTENCES.has(sentence) && !openingLine.includes(sentence));
  const bodyTexts = groupSentences(
    [
      TRANSITIONS[tone],
      ...(rewrite?.kind === 'reshape' ? ideaSentences.toReversed() : ideaSentences),
      ...SUPPORTING_SENTENCES,
    ],
    targetWordCount - countWords(`${openingLine} ${closingLine}`),
  );
  return {
    beats: [
      {
        cueText: 'Straight to lens',
        spokenText: openingLine,
        overlayText: topic.replace(/^./u, (letter) => letter.toUpperCase()),
      },
      ...bodyTexts.map((spokenText, index) => ({
        cueText: BODY_CUES[index % BODY_CUES.length] ?? '',
        spokenText,
        overlayText: findQuantity(spokenText) ?? '',
      })),
      { cueText: 'Point at the lens', spokenText: closingLine, overlayText: 'Save this' },
    ],
  };
}
