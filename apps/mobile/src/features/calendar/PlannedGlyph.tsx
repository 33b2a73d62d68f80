import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { ReactNode } from 'react';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { useTheme } from '../../design-system/theme.tsx';

/** A video hook type's glyph on the screen's background. The fills have too little contrast on a light one. */
export function PlannedGlyph({ type, size }: { type: VideoHookType; size: number }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const color = colorScheme === 'dark' ? VIDEO_HOOK_TYPE_STYLES[type].fill : colors.textSecondary;
  return <VideoHookGlyph type={type} size={size} color={color} />;
}
