import type { CreatorInfo } from '@creator/contracts/linkedAccountsApi';
import { findPostProblems } from '@creator/contracts/platformRules';
import type { Platform } from '@creator/contracts/platforms';
import { postTextSchema, type PostText } from '@creator/contracts/postsApi';
import type { CutExport } from './cut.ts';
import { buildPostOptions, type PostOptionChoices } from './postOptionChoices.ts';
import { findScheduleProblem } from './postTime.ts';

/** One platform's part of the confirm screen. */
export type PostForm = { text: PostText; scheduledAt: string; optionChoices: PostOptionChoices };

export type PublishMode = 'now' | 'schedule';

type ValidationContext = { mode: PublishMode; now: Date; cutExport: CutExport; creatorInfo: CreatorInfo | null };

/** Gives the post's options, or the first reason why it cannot go out. It runs before anything is uploaded. */
export function validatePostForm(
  platform: Platform,
  { text, scheduledAt, optionChoices }: PostForm,
  { mode, now, cutExport, creatorInfo }: ValidationContext,
): ReturnType<typeof buildPostOptions> {
  const maxDurationMs =
    platform === 'tiktok' && creatorInfo?.status === 'allowed' ? creatorInfo.maxDurationMs : undefined;
  const [problem] = findPostProblems(platform, text, { ...cutExport, maxDurationMs });
  if (problem) return { status: 'invalid', message: problem.message };
  if (!postTextSchema.safeParse(text).success)
    return {
      status: 'invalid',
      message: 'The text has characters that can’t be posted. Retype the part that you pasted.',
    };
  const scheduleProblem = mode === 'schedule' ? findScheduleProblem(scheduledAt, now) : null;
  if (scheduleProblem) return { status: 'invalid', message: scheduleProblem };
  return buildPostOptions(platform, optionChoices, creatorInfo);
}
