import type { VideoHookType } from '@creator/contracts/videoHookTypes';

export type NicheGuide = {
  /** Who watches, and what earns their trust. */
  audience: string;
  /** The claims that harm viewers or the creator in this niche. */
  caution: string;
  /** What one person can film with a phone. */
  shots: string;
  /** Slots are in braces, which distinguishes them from the placeholders that a reply may contain. */
  videoHookPatterns: Record<VideoHookType, string>;
};
