import type { LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import { useState } from 'react';
import type { ExportedVideo } from '../../../domain/exportedVideo.ts';
import { findLinkedAccount, isPlatformAvailable } from '../../../domain/linkedAccount.ts';
import { getPostText, isSamePostText, type Post } from '../../../domain/post.ts';
import { validatePostForm, type PostForm, type PublishMode } from '../../../domain/postForm.ts';
import { createOptionChoices } from '../../../domain/postOptionChoices.ts';
import { findScheduleProblem, suggestPostTime } from '../../../domain/postTime.ts';
import { confirmPost, type PostChoices } from '../../../operations/publishing/confirmPost.ts';
import { editPostDraft } from '../../../operations/publishing/postDrafts.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { useCreatorInfo, type CreatorInfoQuery } from './useCreatorInfo.ts';

export type PostFormChanges = Partial<PostForm & { isExcluded: boolean }>;

export type PostFormEntry = {
  post: Post;
  form: PostForm;
  linkedAccount: LinkedAccount | undefined;
  linkStatus: LinkedAccount['status'] | 'unlinked' | 'unavailable';
  isSelected: boolean;
};

type ConfirmationResult = { status: 'queued'; postIds: string[] } | { status: 'invalid'; postId: string };

type PostForms = {
  entries: PostFormEntry[];
  creatorInfoQuery: CreatorInfoQuery;
  hasUnsavedText: boolean;
  /** Null until the user has tried to confirm. */
  findProblem: (entry: PostFormEntry) => string | null;
  changeForm: (postId: string, changes: PostFormChanges) => void;
  /** Queues every selected post. When one has a problem, it queues none and names the first such post. */
  confirmPosts: (mode: PublishMode) => ConfirmationResult;
};

/** Orders the platforms that the server cannot publish to last. */
function compareAvailability(left: PostFormEntry, right: PostFormEntry): number {
  return Number(left.linkStatus === 'unavailable') - Number(right.linkStatus === 'unavailable');
}

/** The state of the confirm screen. A draft's text is saved as it is typed, and the rest by `confirmPosts`. */
export function usePostForms(initialPosts: Post[], { idea, cutExport }: ExportedVideo): PostForms {
  const runtime = useRuntime();
  const { getCurrentTime } = runtime.services.clock;
  const account = useAppState((state) => state.account);
  const weekPlans = useAppState((state) => state.brands.get(idea.brandId)?.weekPlans ?? []);
  // A copy, so that a generation or sync that arrives meanwhile cannot change what the user is confirming.
  const [posts] = useState(initialPosts);
  const [openedAt] = useState(getCurrentTime);
  const [changesByPostId, setChangesByPostId] = useState<Record<string, PostFormChanges>>({});
  const [lastAttempt, setLastAttempt] = useState<{ mode: PublishMode; now: Date } | null>(null);

  const entries = posts.map((post): PostFormEntry => {
    const { isExcluded = false, ...formChanges } = changesByPostId[post.id] ?? {};
    const scheduledAt =
      post.scheduledAt !== null && findScheduleProblem(post.scheduledAt, openedAt) === null
        ? post.scheduledAt
        : suggestPostTime(weekPlans, idea.id, openedAt);
    const form = {
      text: getPostText(post),
      scheduledAt,
      optionChoices: createOptionChoices(post.options),
      ...formChanges,
    };
    const linkedAccount = findLinkedAccount(account, post);
    const linkStatus = isPlatformAvailable(account, post.platform)
      ? (linkedAccount?.status ?? 'unlinked')
      : 'unavailable';
    return { post, form, linkedAccount, linkStatus, isSelected: linkStatus === 'active' && !isExcluded };
  });
  const creatorInfoQuery = useCreatorInfo(
    entries.find(({ post, isSelected }) => isSelected && post.platform === 'tiktok')?.linkedAccount?.id,
  );
  const { creatorInfo } = creatorInfoQuery;

  return {
    entries: [...entries].sort(compareAvailability),
    creatorInfoQuery,
    hasUnsavedText: entries.some(({ post, form }) => post.state !== 'draft' && !isSamePostText(post, form.text)),

    findProblem: ({ post, form, isSelected }) => {
      if (!lastAttempt || !isSelected) return null;
      const result = validatePostForm(post.platform, form, { ...lastAttempt, cutExport, creatorInfo });
      return result.status === 'invalid' ? result.message : null;
    },

    changeForm: (postId, changes) => {
      setChangesByPostId((previous) => ({ ...previous, [postId]: { ...previous[postId], ...changes } }));
      if (changes.text) editPostDraft(runtime, postId, changes.text);
    },

    confirmPosts: (mode) => {
      const now = getCurrentTime();
      setLastAttempt({ mode, now });
      const choicesByPostId = new Map<string, PostChoices>();
      for (const { post, form, linkedAccount, isSelected } of entries) {
        if (!isSelected || !linkedAccount) continue;
        const result = validatePostForm(post.platform, form, { mode, now, cutExport, creatorInfo });
        if (result.status === 'invalid') return { status: 'invalid', postId: post.id };
        const scheduledAt = mode === 'now' ? now.toISOString() : form.scheduledAt;
        choicesByPostId.set(post.id, { text: form.text, options: result.options, linkedAccount, scheduledAt });
      }
      const queuedPostIds: string[] = [];
      for (const [postId, choices] of choicesByPostId) {
        if (confirmPost(runtime, postId, choices)) queuedPostIds.push(postId);
      }
      return { status: 'queued', postIds: queuedPostIds };
    },
  };
}
