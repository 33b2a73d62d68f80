import type { CreatorInfo } from '@creator/contracts/linkedAccountsApi';
import { tiktokPrivacyLevelSchema } from '@creator/contracts/postOptions';
import { z } from 'zod';
import { PlatformError } from '../PlatformError.ts';
import { callTikTok, POSTING_BLOCK_MESSAGES, type TikTokConnection } from './tikTokApi.ts';

const creatorSchema = z.object({
  creator_nickname: z.string(),
  creator_username: z.string(),
  privacy_level_options: z.array(z.string()),
  comment_disabled: z.boolean(),
  duet_disabled: z.boolean(),
  stitch_disabled: z.boolean(),
  max_video_post_duration_sec: z.int(),
});
export type TikTokCreator = z.infer<typeof creatorSchema>;

/** Rejects for a creator who has reached a posting cap or is banned. */
export function queryCreator(connection: TikTokConnection): Promise<TikTokCreator> {
  return callTikTok(connection, { path: '/v2/post/publish/creator_info/query/' }, creatorSchema);
}

function findPostingBlockMessage(error: unknown): string | undefined {
  return error instanceof PlatformError && error.platformCode ? POSTING_BLOCK_MESSAGES[error.platformCode] : undefined;
}

/** With the requested scopes only creator info has the username, so a creator who cannot post cannot link either. */
export async function fetchHandle(connection: TikTokConnection): Promise<string> {
  try {
    return `@${(await queryCreator(connection)).creator_username}`;
  } catch (error) {
    const platformMessage = findPostingBlockMessage(error);
    if (!platformMessage) throw error;
    throw new PlatformError('rejected', 'The creator is blocked from posting', { platformMessage, cause: error });
  }
}

export async function getCreatorInfo(connection: TikTokConnection): Promise<CreatorInfo> {
  try {
    const creator = await queryCreator(connection);
    return {
      status: 'allowed',
      nickname: creator.creator_nickname,
      privacyLevelOptions: tiktokPrivacyLevelSchema.options.filter((level) =>
        creator.privacy_level_options.includes(level),
      ),
      isCommentDisabled: creator.comment_disabled,
      isDuetDisabled: creator.duet_disabled,
      isStitchDisabled: creator.stitch_disabled,
      maxDurationMs: creator.max_video_post_duration_sec * 1000,
    };
  } catch (error) {
    const platformMessage = findPostingBlockMessage(error);
    if (!platformMessage) throw error;
    return { status: 'blocked', platformMessage };
  }
}
