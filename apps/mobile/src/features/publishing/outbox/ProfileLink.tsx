import { PLATFORM_NAMES, type Platform } from '@creator/contracts/platforms';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { Button } from '../../../design-system/Button.tsx';
import { useServices } from '../../../device/useServices.ts';
import type { Post } from '../../../domain/post.ts';

const PROFILE_URL_PREFIXES: Record<Platform, string> = {
  tiktok: 'https://www.tiktok.com/@',
  instagram: 'https://www.instagram.com/',
  youtube: 'https://www.youtube.com/@',
  x: 'https://x.com/',
};

/** Opens the post's destination account. A `handle` without "@" is a display name, which has no URL. */
export function ProfileLink({ post: { platform, handle } }: { post: Post }): ReactNode {
  const { openUrl } = useServices();
  if (!handle?.startsWith('@')) return null;

  return (
    <Button
      label={`Check on ${PLATFORM_NAMES[platform]}`}
      variant="inverse"
      trailingIcon={ArrowUpRight}
      onPress={() => openUrl(PROFILE_URL_PREFIXES[platform] + encodeURIComponent(handle.slice(1)))}
    />
  );
}
