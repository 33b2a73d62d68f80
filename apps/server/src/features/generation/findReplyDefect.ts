// Each function describes what makes a reply unusable, without quoting it, or returns null.
import {
  generatePostDraftsRoute,
  generateScriptRoute,
  generateVideoHooksRoute,
} from '@creator/contracts/generationApi';
import { findPlaceholder } from '@creator/contracts/placeholders';
import { findPostProblems } from '@creator/contracts/platformRules';
import { calculateTargetWordCount, countSpokenWords, fitsTargetLength } from '@creator/contracts/scripts';
import type { z } from 'zod';
import type {
  PostDraftsReply,
  PostDraftsRequest,
  ScriptReply,
  ScriptRequest,
  VideoHooksReply,
  VideoHooksRequest,
} from '../../adapters/generation/GenerationProvider.ts';

/** A slot of the pattern library, such as "{lift}". */
const PATTERN_SLOT_PATTERN = /\{[a-z][a-z ]*\}/;

function findSchemaDefect(schema: z.ZodType, value: unknown): string | null {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue ? `The value at [${issue.path.join('.')}] is invalid: ${issue.message}.` : null;
}

function hasDuplicates(texts: string[]): boolean {
  return new Set(texts.map((text) => text.trim().toLowerCase())).size < texts.length;
}

export function findVideoHooksDefect({ videoHooks }: VideoHooksReply, { summary }: VideoHooksRequest): string | null {
  const texts = videoHooks.map(({ text }) => text);
  if (hasDuplicates(videoHooks.map(({ type }) => type))) return 'Each of the nine types must appear exactly once.';
  if (hasDuplicates(texts)) return 'Each hook must have a different text.';
  if (!PATTERN_SLOT_PATTERN.test(summary) && texts.some((text) => PATTERN_SLOT_PATTERN.test(text)))
    return 'A hook contains an unfilled pattern slot in braces.';
  return findSchemaDefect(generateVideoHooksRoute.response.shape.videoHooks, videoHooks);
}

export function findScriptDefect({ beats }: ScriptReply, { lengthSeconds, rewrite }: ScriptRequest): string | null {
  if (!fitsTargetLength(beats, lengthSeconds)) {
    // A percentage also holds for a language whose length the prompt gives in characters.
    const percentage = Math.round((100 * countSpokenWords(beats)) / calculateTargetWordCount(lengthSeconds));
    return `Its spoken text was ${percentage}% of the target length. Write ${percentage > 100 ? 'less' : 'more'} in each beat.`;
  }
  // A script that is off its target length may need another number of beats to reach it.
  if (
    rewrite?.kind === 'revoice' &&
    fitsTargetLength(rewrite.beats, lengthSeconds) &&
    beats.length !== rewrite.beats.length
  )
    return `It had ${beats.length} beats, but must keep the given ${rewrite.beats.length}.`;
  return findSchemaDefect(generateScriptRoute.response.shape.beats, beats);
}

function listPlatformDefects(draft: PostDraftsReply['postDrafts'][number]): string[] {
  if (draft.caption.trim() === '') return [`The ${draft.platform} draft has no caption.`];
  return findPostProblems(draft.platform, draft).map(({ message }) =>
    // The message about a placeholder quotes it, and defects are logged.
    findPlaceholder(message) ? `The ${draft.platform} draft must not contain square brackets.` : message,
  );
}

export function findPostDraftsDefect({ postDrafts }: PostDraftsReply, { platforms }: PostDraftsRequest): string | null {
  const draftPlatforms = postDrafts.map((draft) => draft.platform);
  if (draftPlatforms.toSorted().join() !== [...new Set(platforms)].sort().join())
    return `There must be one draft for each of: ${platforms.join(', ')}.`;
  if (hasDuplicates(postDrafts.map(({ caption }) => caption))) return 'Each platform must have a different caption.';
  const platformDefects = postDrafts.flatMap(listPlatformDefects);
  if (platformDefects.length > 0) return platformDefects.join(' ');
  return findSchemaDefect(generatePostDraftsRoute.response.shape.postDrafts, postDrafts);
}
