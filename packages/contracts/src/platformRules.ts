import twitterText from 'twitter-text';
import { MAX_UPLOAD_BYTES } from './limits.ts';
import { findPlaceholder } from './placeholders.ts';
import { PLATFORM_FEED_NAMES, PLATFORM_NAMES, type Platform } from './platforms.ts';
import type { PostText } from './postsApi.ts';

type PlatformRules = {
  /** Null when the platform takes no title. */
  maxTitleLength: number | null;
  /** Of the published caption, hashtags included, in the unit of `measureCaption`. */
  maxCaptionLength: number;
  measureCaption: (text: string) => number;
  /** Null when only the caption length limits hashtags. */
  maxHashtagCount: number | null;
  minDurationMs: number;
  maxDurationMs: number;
  maxByteCount: number;
};

export const PLATFORM_RULES: Record<Platform, PlatformRules> = {
  tiktok: {
    maxTitleLength: null,
    maxCaptionLength: 2200,
    measureCaption: (text) => text.length,
    maxHashtagCount: null,
    minDurationMs: 0,
    maxDurationMs: 10 * 60_000,
    maxByteCount: MAX_UPLOAD_BYTES,
  },
  instagram: {
    maxTitleLength: null,
    maxCaptionLength: 2200,
    measureCaption: (text) => text.length,
    maxHashtagCount: 5,
    minDurationMs: 3000,
    maxDurationMs: 15 * 60_000,
    maxByteCount: 300_000_000,
  },
  youtube: {
    maxTitleLength: 100,
    maxCaptionLength: 5000,
    measureCaption: (text) => new TextEncoder().encode(text).length,
    maxHashtagCount: 60,
    minDurationMs: 0,
    maxDurationMs: 3 * 60_000,
    maxByteCount: MAX_UPLOAD_BYTES,
  },
  x: {
    maxTitleLength: null,
    maxCaptionLength: 280,
    measureCaption: (text) => twitterText.parseTweet(text).weightedLength,
    maxHashtagCount: null,
    minDurationMs: 500,
    maxDurationMs: 20 * 60_000,
    maxByteCount: MAX_UPLOAD_BYTES,
  },
};

/** The limits of `postTextSchema`, which hold on every platform. */
const MAX_HASHTAG_LENGTH = 100;
const MAX_HASHTAG_COUNT = 100;
const MAX_INSTAGRAM_MENTION_COUNT = 20;

const HASHTAG_SEPARATOR_PATTERN = /[\s,;#＃，、]+/;
/** Keeps U+200C, which is part of Persian spelling. */
const NON_HASHTAG_CHARACTER_PATTERN = /[^\p{L}\p{M}\p{N}_\u200C]/gu;
const CAPTION_HASHTAG_PATTERN = /(?:^|\s)(?:[#＃][\p{L}\p{M}\p{N}_\u200C]+)+/gu;
const MENTION_PATTERN = /(?:^|[^\w.])@\w/g;

/** Reads "#gym, Leg-Day #a#b" as `['gym', 'LegDay', 'a', 'b']`. Of tags that differ only in case, the first stays. */
export function parseHashtags(text: string): string[] {
  const hashtagsByKey = new Map<string, string>();
  for (const word of text.normalize('NFC').split(HASHTAG_SEPARATOR_PATTERN)) {
    const hashtag = word.replace(NON_HASHTAG_CHARACTER_PATTERN, '');
    const key = hashtag.toLowerCase();
    if (hashtag !== '' && !hashtagsByKey.has(key)) hashtagsByKey.set(key, hashtag);
  }
  return [...hashtagsByKey.values()];
}

function findCaptionHashtags(caption: string): string[] {
  return parseHashtags((caption.match(CAPTION_HASHTAG_PATTERN) ?? []).join(' '));
}

export type PublishedText = { title: string | null; caption: string };

/** The exact text that the platform receives: the caption, then the hashtags that it does not already contain. */
export function buildPublishedText(platform: Platform, text: PostText): PublishedText {
  const caption = text.caption.replace(/\r\n?/g, '\n').trim();
  const captionHashtags = findCaptionHashtags(caption);
  const hashtagLine = parseHashtags([...captionHashtags, ...text.hashtags].join(' '))
    .slice(captionHashtags.length)
    .map((hashtag) => `#${hashtag}`)
    .join(' ');
  const takesTitle = PLATFORM_RULES[platform].maxTitleLength !== null;
  return {
    title: takesTitle ? (text.title ?? '').replace(/\s+/g, ' ').trim() : null,
    caption: [caption, hashtagLine].filter((part) => part !== '').join('\n\n'),
  };
}

export type TextCounter = { count: number; limit: number };
export type PostCounters = { title: TextCounter | null; caption: TextCounter; hashtags: TextCounter | null };

/** Counts the published text by the platform's own rule. A counter is null where the platform has no such limit. */
export function countPostText(platform: Platform, text: PostText): PostCounters {
  const { maxTitleLength, maxCaptionLength, maxHashtagCount, measureCaption } = PLATFORM_RULES[platform];
  const { title, caption } = buildPublishedText(platform, text);
  return {
    title: maxTitleLength === null ? null : { count: Array.from(title ?? '').length, limit: maxTitleLength },
    caption: { count: measureCaption(caption), limit: maxCaptionLength },
    hashtags: maxHashtagCount === null ? null : { count: findCaptionHashtags(caption).length, limit: maxHashtagCount },
  };
}

/** `message` is shown to the user beside `field`. */
export type PostProblem = { field: 'title' | 'caption' | 'hashtags' | 'video'; message: string };

export type PostVideo = {
  durationMs: number;
  byteCount: number;
  /** The linked account's own limit, where the platform reports one. */
  maxDurationMs?: number;
};

/** Every reason why `platform` would refuse the post. Without `video`, only the text is checked. */
export function findPostProblems(platform: Platform, text: PostText, video?: PostVideo): PostProblem[] {
  const toProblems = (field: PostProblem['field'], messages: string[]): PostProblem[] =>
    messages.map((message) => ({ field, message }));
  const { title, caption } = buildPublishedText(platform, text);
  const counters = countPostText(platform, text);
  return [
    ...toProblems('title', counters.title ? checkTitle(platform, title ?? '', counters.title) : []),
    ...toProblems('caption', checkCaption(platform, caption, counters.caption)),
    ...toProblems('hashtags', checkHashtags(platform, text.hashtags, counters.hashtags)),
    ...toProblems('video', video ? checkVideo(platform, video) : []),
  ];
}

function checkText(platform: Platform, fieldName: string, text: string, { count, limit }: TextCounter): string[] {
  const messages: string[] = [];
  const placeholder = findPlaceholder(text);
  if (placeholder) messages.push(`Fill in or remove ${placeholder}.`);
  if (count > limit) {
    messages.push(`The ${fieldName} is ${count - limit} over ${PLATFORM_NAMES[platform]}’s limit of ${limit}.`);
  }
  if (platform === 'youtube' && /[<>]/.test(text)) messages.push(`YouTube doesn’t allow < or > in the ${fieldName}.`);
  return messages;
}

function checkTitle(platform: Platform, title: string, counter: TextCounter): string[] {
  return title === '' ? [`${PLATFORM_NAMES[platform]} needs a title.`] : checkText(platform, 'title', title, counter);
}

function checkCaption(platform: Platform, caption: string, counter: TextCounter): string[] {
  const messages = checkText(platform, 'caption', caption, counter);
  if (platform === 'instagram' && (caption.match(MENTION_PATTERN) ?? []).length > MAX_INSTAGRAM_MENTION_COUNT) {
    messages.push(`Instagram allows up to ${MAX_INSTAGRAM_MENTION_COUNT} @mentions.`);
  }
  if (platform === 'x' && twitterText.extractCashtags(caption).length > 1) {
    messages.push('X allows only one $cashtag in a post.');
  }
  if (platform === 'x' && /[\uFFFE\uFEFF\uFFFF]/.test(caption)) {
    messages.push('The caption has an invisible character that X refuses. Retype the part that you pasted.');
  }
  return messages;
}

function checkHashtags(platform: Platform, hashtags: string[], counter: TextCounter | null): string[] {
  const messages: string[] = [];
  const { count, limit } = counter ?? { count: hashtags.length, limit: MAX_HASHTAG_COUNT };
  if (count > limit) {
    messages.push(`Use up to ${limit} hashtags on ${PLATFORM_NAMES[platform]}. Remove ${count - limit}.`);
  }
  if (hashtags.some((hashtag) => hashtag.length > MAX_HASHTAG_LENGTH)) {
    messages.push(`A hashtag can have up to ${MAX_HASHTAG_LENGTH} characters.`);
  }
  return messages;
}

function formatDurationLimit(durationMs: number): string {
  const isWholeMinutes = durationMs > 60_000 && durationMs % 60_000 === 0;
  return isWholeMinutes ? `${durationMs / 60_000} minutes` : `${durationMs / 1000} seconds`;
}

function checkVideo(platform: Platform, video: PostVideo): string[] {
  const rules = PLATFORM_RULES[platform];
  const feedName = PLATFORM_FEED_NAMES[platform];
  const maxDurationMs = Math.min(rules.maxDurationMs, video.maxDurationMs ?? Infinity);
  const messages: string[] = [];
  if (video.durationMs < rules.minDurationMs) {
    messages.push(`A video for ${feedName} must be at least ${formatDurationLimit(rules.minDurationMs)} long.`);
  }
  if (video.durationMs > maxDurationMs) {
    messages.push(`A video for ${feedName} can be up to ${formatDurationLimit(maxDurationMs)} long.`);
  }
  if (video.byteCount > rules.maxByteCount) {
    messages.push(`A video for ${feedName} can be up to ${rules.maxByteCount / 1_000_000} MB.`);
  }
  return messages;
}
