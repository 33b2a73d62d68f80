import type { CreatorInfo } from '@creator/contracts/linkedAccountsApi';
import type { Platform } from '@creator/contracts/platforms';
import type { PostOptions } from '@creator/contracts/postOptions';

type TikTokOptions = Extract<PostOptions, { platform: 'tiktok' }>;
type YouTubeOptions = Extract<PostOptions, { platform: 'youtube' }>;

/** The state of every platform's controls. Null is a question that the user must answer, because it has no default. */
export type PostOptionChoices = Omit<TikTokOptions, 'platform' | 'privacyLevel'> & {
  privacyLevel: TikTokOptions['privacyLevel'] | null;
  privacyStatus: YouTubeOptions['privacyStatus'];
  isMadeForKids: boolean | null;
  isCommercialContent: boolean;
};

type PostOptionsResult = { status: 'valid'; options: PostOptions } | { status: 'invalid'; message: string };

export const PRIVATE_BRANDED_CONTENT_MESSAGE = 'Branded content visibility cannot be set to private.';

/** The initial state that the platforms prescribe, overridden by what was confirmed before. */
export function createOptionChoices(confirmedOptions: PostOptions | null): PostOptionChoices {
  const choices = {
    privacyLevel: null,
    allowsComments: false,
    allowsDuet: false,
    allowsStitch: false,
    promotesOwnBrand: false,
    isBrandedContent: false,
    coverTimeMs: 0,
    privacyStatus: 'public' as const,
    isMadeForKids: null,
    ...confirmedOptions,
  };
  return { ...choices, isCommercialContent: choices.promotesOwnBrand || choices.isBrandedContent };
}

/** In the wording that TikTok prescribes. Publishing must be disabled while there is a problem. */
export function findDisclosureProblem(choices: PostOptionChoices): string | null {
  const { isCommercialContent, promotesOwnBrand, isBrandedContent, privacyLevel } = choices;
  if (!isCommercialContent) return null;
  if (!promotesOwnBrand && !isBrandedContent)
    return 'You need to indicate if your content promotes yourself, a third party, or both.';
  return isBrandedContent && privacyLevel === 'SELF_ONLY' ? PRIVATE_BRANDED_CONTENT_MESSAGE : null;
}

function buildTikTokOptions(choices: PostOptionChoices, creatorInfo: CreatorInfo | null): PostOptionsResult {
  const { privacyLevel, isCommercialContent, coverTimeMs } = choices;
  const promotesOwnBrand = isCommercialContent && choices.promotesOwnBrand;
  const isBrandedContent = isCommercialContent && choices.isBrandedContent;

  if (!creatorInfo)
    return { status: 'invalid', message: 'TikTok’s settings haven’t loaded. Reload them, or leave TikTok out.' };
  if (creatorInfo.status === 'blocked')
    return {
      status: 'invalid',
      message: 'TikTok isn’t taking posts from this account right now. Try again later, or leave it out.',
    };
  if (privacyLevel === null || !creatorInfo.privacyLevelOptions.includes(privacyLevel))
    return { status: 'invalid', message: 'Choose who can view this on TikTok.' };
  const disclosureProblem = findDisclosureProblem(choices);
  if (disclosureProblem !== null) return { status: 'invalid', message: disclosureProblem };

  return {
    status: 'valid',
    options: {
      platform: 'tiktok',
      privacyLevel,
      allowsComments: choices.allowsComments && !creatorInfo.isCommentDisabled,
      allowsDuet: choices.allowsDuet && !creatorInfo.isDuetDisabled,
      allowsStitch: choices.allowsStitch && !creatorInfo.isStitchDisabled,
      promotesOwnBrand,
      isBrandedContent,
      coverTimeMs,
    },
  };
}

/** `creatorInfo` is TikTok's, and null until it has loaded. */
export function buildPostOptions(
  platform: Platform,
  choices: PostOptionChoices,
  creatorInfo: CreatorInfo | null,
): PostOptionsResult {
  const { coverTimeMs, privacyStatus, isMadeForKids } = choices;
  switch (platform) {
    case 'tiktok':
      return buildTikTokOptions(choices, creatorInfo);
    case 'instagram':
      return { status: 'valid', options: { platform, coverTimeMs } };
    case 'youtube':
      return isMadeForKids === null
        ? { status: 'invalid', message: 'Tell YouTube whether this video is made for kids.' }
        : { status: 'valid', options: { platform, privacyStatus, isMadeForKids } };
    case 'x':
      return { status: 'valid', options: { platform } };
  }
}
