import { PLATFORM_NAMES, type Platform } from '@creator/contracts/platforms';

const PLATFORM_DOMAINS: Record<Platform, string[]> = {
  tiktok: ['tiktok.com'],
  instagram: ['instagram.com', 'instagr.am'],
  youtube: ['youtube.com', 'youtu.be'],
  x: ['x.com', 'twitter.com'],
};

const LINK_PATTERN = /^(?:https?:\/\/)?([a-z0-9.-]+)(\/\S+)$/i;

type PostLinkResult = { status: 'valid'; permalink: string | null } | { status: 'invalid'; message: string };

/** Finds the link to a post on `platform` in typed or pasted text. Blank text is valid and has no link. */
export function parsePostLink(platform: Platform, text: string): PostLinkResult {
  if (text.trim() === '') return { status: 'valid', permalink: null };
  for (const word of text.split(/\s+/)) {
    const [, host = '', path = ''] = LINK_PATTERN.exec(word) ?? [];
    const hostname = host.toLowerCase();
    if (PLATFORM_DOMAINS[platform].some((domain) => `.${hostname}`.endsWith(`.${domain}`)))
      return { status: 'valid', permalink: `https://${hostname}${path}` };
  }
  return { status: 'invalid', message: `That isn’t a link to a post on ${PLATFORM_NAMES[platform]}.` };
}
