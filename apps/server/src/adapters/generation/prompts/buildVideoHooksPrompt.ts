import { videoHookTypeSchema, type VideoHookType } from '@creator/contracts/videoHookTypes';
import type { VideoHooksRequest } from '../GenerationProvider.ts';
import { buildPrompt, PLACEHOLDER_RULE, type Prompt } from './buildPrompt.ts';
import { describeLength } from './describeLength.ts';
import { NICHE_GUIDES } from './niches/nicheGuides.ts';
import { VIDEO_HOOK_GUIDES } from './videoHookGuides.ts';
import { listKeepRateDirections } from './voiceDirections.ts';

const MAX_VIDEO_HOOK_WORD_COUNT = 12;
const MAX_TITLE_WORD_COUNT = 7;

function listTypeDirections(type: VideoHookType, { niche, voiceSummary }: VideoHooksRequest): string[] {
  const { guidance, examples, counterexample } = VIDEO_HOOK_GUIDES[type];
  return [
    `## ${type}`,
    guidance,
    ...examples.map((example) => `Strong: ${example}`),
    `Weak: ${counterexample}`,
    `Pattern in this niche: ${NICHE_GUIDES[niche].videoHookPatterns[type]}`,
    ...listKeepRateDirections(voiceSummary, type),
  ];
}

export function buildVideoHooksPrompt(request: VideoHooksRequest): Prompt {
  return buildPrompt(request, {
    task: [
      'Write nine hooks for the idea, exactly one of each type below. A hook is the first line spoken in the video.',
      'First find what the idea has at stake: what the viewer believes, what the creator found, and its most concrete detail.',
      `Each hook has at most ${describeLength(MAX_VIDEO_HOOK_WORD_COUNT, request.language)}, and shorter is better. It names the subject early, makes sense to a stranger, and leaves one question open that the idea can answer.`,
      'The creator compares all nine, so give each its own angle and its own first words. No emoji, hashtags, type labels or surrounding quotation marks.',
      'A pattern shows an angle that suits this audience. Use it only where it fits the idea, reword it freely, and never output its {slots}. Its events and results are illustrations that did not happen to this creator.',
      PLACEHOLDER_RULE,
      `Also write a title of at most ${describeLength(MAX_TITLE_WORD_COUNT, request.language)}, by which the creator recognizes the idea in their own list. It plainly names the subject, without a tease, a placeholder or a final period.`,
    ],
    hook_types: videoHookTypeSchema.options.flatMap((type) => listTypeDirections(type, request)),
  });
}
