// Each function describes what makes a reply unusable, without quoting it, or returns null.
import {
  generatePostDraftsRoute,
  generateScriptRoute,
  generateVideoHooksRoute,
} from '@creator/contracts/generationApi';
import { calculateTargetWordCount, countSpokenWords } from '@creator/contracts/scripts';
import type { z } from 'zod';
import type {
  PostDraftsReply,
  PostDraftsRequest,
  ScriptReply,
  ScriptRequest,
  VideoHooksReply,
} from '../../adapters/generation/GenerationProvider.ts';

const WORD_COUNT_TOLERANCE = 0.2;

function findSchemaDefect(schema: z.ZodType, value: unknown): string | null {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue ? `The value at [${issue.path.join('.')}] is invalid: ${issue.message}.` : null;
}

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

export function findVideoHooksDefect({ videoHooks }: VideoHooksReply): string | null {
  if (hasDuplicates(videoHooks.map((videoHook) => videoHook.type)))
    return 'Each of the nine types must appear exactly once.';
  return findSchemaDefect(generateVideoHooksRoute.response.shape.videoHooks, videoHooks);
}

export function findScriptDefect({ beats }: ScriptReply, { lengthSeconds }: ScriptRequest): string | null {
  const wordCount = countSpokenWords(beats);
  const targetWordCount = calculateTargetWordCount(lengthSeconds);
  if (Math.abs(wordCount - targetWordCount) > targetWordCount * WORD_COUNT_TOLERANCE) {
    return `The spoken text has ${wordCount} words, but the target is ${targetWordCount}.`;
  }
  return findSchemaDefect(generateScriptRoute.response.shape.beats, beats);
}

export function findPostDraftsDefect({ postDrafts }: PostDraftsReply, { platforms }: PostDraftsRequest): string | null {
  const draftPlatforms = postDrafts.map((draft) => draft.platform);
  if (draftPlatforms.toSorted().join() !== [...new Set(platforms)].sort().join())
    return `There must be one draft for each of: ${platforms.join(', ')}.`;
  if (hasDuplicates(postDrafts.map((draft) => draft.caption.trim().toLowerCase())))
    return 'Each platform must have a different caption.';
  return findSchemaDefect(generatePostDraftsRoute.response.shape.postDrafts, postDrafts);
}
