import { parseHashtags } from '@creator/contracts/platformRules';
import type { Platform } from '@creator/contracts/platforms';
import type { PostText } from '@creator/contracts/postsApi';
import type {
  PostDraftsReply,
  PostDraftsRequest,
} from '../../../apps/server/src/adapters/generation/GenerationProvider.ts';
import { findTopic } from './findTopic.ts';

/** Short, and without a character that a platform refuses or treats as a tag. */
const QUOTABLE_PATTERN = /^[\p{L}\p{M}\p{N} .,!?'’。、-]{1,100}$/u;

export function writeFakePostDrafts({ summary, niche, beats, platforms }: PostDraftsRequest): PostDraftsReply {
  const topic = findTopic(summary);
  const [openingLine = `Let’s talk about ${topic}.`, ...otherLines] = beats
    .map((beat) => beat.spokenText.trim())
    .filter((text) => QUOTABLE_PATTERN.test(text));
  const listHashtags = (firstHashtag: string): string[] =>
    parseHashtags(`${firstHashtag} ${topic.replace(/^the | /g, '')}`);
  const drafts: Record<Platform, PostText> = {
    tiktok: {
      title: null,
      caption: `${openingLine} Try it and tell me how it goes.`,
      hashtags: listHashtags(`${niche}tok`),
    },
    instagram: {
      title: null,
      caption: [openingLine, ...otherLines.slice(0, 1), 'Save this for later.'].join('\n\n'),
      hashtags: listHashtags(niche),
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
