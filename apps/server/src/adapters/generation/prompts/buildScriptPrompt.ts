import { calculateTargetWordCount, countSpokenWords, fitsTargetLength } from '@creator/contracts/scripts';
import type { ScriptRequest } from '../GenerationProvider.ts';
import { BEAT_STRUCTURES, VIDEO_HOOK_PAYOFFS } from './beatStructures.ts';
import { buildPrompt, PLACEHOLDER_RULE, type Prompt } from './buildPrompt.ts';
import { describeLength } from './describeLength.ts';
import { NICHE_GUIDES } from './niches/nicheGuides.ts';
import { listToneDirections } from './toneGuides.ts';
import { listEditDirections } from './voiceDirections.ts';

const CRAFT_RULES = [
  'Make one point. The second beat continues from the hook without restating it, and every later beat adds something new, linked by cause or contrast.',
  'Stop on the payoff, without a recap. One request to the viewer is allowed if it is specific to this video. Never ask for likes or follows.',
  'If the idea is thin for the length, go deeper into how and why, or walk through the viewer’s situation. Never pad or repeat.',
  PLACEHOLDER_RULE,
];

const FIELD_RULES = [
  'spokenText: only the words to say, as they appear on a teleprompter. No stage directions, labels, emoji, parentheses or symbols that cannot be read aloud. Never empty.',
  'overlayText: up to five words on screen, such as the number, the term or the step. Captions already show the speech, so do not repeat the sentence. The first beat always has one; leave it empty where it adds nothing. No placeholders.',
  'cueText: up to eight words that the creator can film from without the script: what to do on camera and the beat’s point, as in "Lift the pot: heavy means wet". One person with a phone must be able to do it.',
];

function listTaskDirections({ videoHook, rewrite, lengthSeconds }: ScriptRequest): string[] {
  if (rewrite?.kind === 'revoice') {
    return [
      'Revoice the script in "beats": say the same things in the tone below. Change the wording and rhythm of every beat enough that the new tone is obvious. The first beat keeps its angle.',
      'The creator may have edited these beats, so they override the idea. Keep their facts and placeholders, and keep each cue and overlay that still fits.',
      fitsTargetLength(rewrite.beats, lengthSeconds)
        ? `Return exactly ${rewrite.beats.length} beats in the same order, each with the same point and about the same length.`
        : 'Keep the order of the points. Merge or split beats only as far as the length requires.',
    ];
  }
  if (rewrite?.kind === 'reshape') {
    return [
      'Reshape the script in "beats" to the structure and length below. Keep its opening line, claim, tone and best lines.',
      'The creator may have edited these beats, so they override the idea. Change none of their facts or placeholders.',
      'To shorten, drop whole secondary points instead of compressing every sentence. To lengthen, add the why, the how or an unused detail of the idea. If the length already fits, change the order of the argument, such as proof before explanation.',
    ];
  }
  if (!videoHook)
    return ['Write a script for the idea, in beats. Open with its most surprising claim or detail, in one short line.'];
  return [
    'Write a script for the idea, in beats. The first beat’s spokenText is "hook" word for word, since the creator chose it. Shorten it only if it would take over half of the length.',
    VIDEO_HOOK_PAYOFFS[videoHook.type],
  ];
}

function listStructureDirections({ lengthSeconds, language, rewrite }: ScriptRequest): string[] {
  if (rewrite?.kind === 'revoice') return [];
  return [
    'Start from these beats. Adapt the middle ones to what the opening promises, and keep the total.',
    ...BEAT_STRUCTURES[lengthSeconds].map(
      ({ purpose, wordCount }, index) => `${index + 1}. ${purpose}: about ${describeLength(wordCount, language)}.`,
    ),
  ];
}

function listLengthDirections({ lengthSeconds, language, rewrite }: ScriptRequest): string[] {
  const targetLength = describeLength(calculateTargetWordCount(lengthSeconds), language);
  return [
    `The video lasts ${lengthSeconds} seconds, so the spokenText fields must total ${targetLength}. Stay within 10% of that: a script of the wrong length is discarded.`,
    ...(rewrite ? [`The given beats total ${describeLength(countSpokenWords(rewrite.beats), language)}.`] : []),
  ];
}

export function buildScriptPrompt(request: ScriptRequest): Prompt {
  const { niche, tone, voiceSummary, videoHook, rewrite } = request;
  return buildPrompt(
    request,
    {
      task: listTaskDirections(request),
      tone: [...listToneDirections(tone), ...listEditDirections(voiceSummary, tone)],
      structure: listStructureDirections(request),
      craft: CRAFT_RULES,
      fields: [...FIELD_RULES, `Shots that suit this niche: ${NICHE_GUIDES[niche].shots}`],
      length: listLengthDirections(request),
    },
    // The first beat of a rewrite replaces the video hook, since the creator may have edited it.
    rewrite ? { beats: rewrite.beats } : { hook: videoHook?.text },
  );
}
