import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../design-system/theme.tsx';

/** In a 100×100 box. */
const GLYPH_SHAPES: Record<VideoHookType, ReactNode> = {
  question: (
    <>
      <Path d="M14 36A36 36 0 1 1 50 72H38V48H50A12 12 0 1 0 38 36Z" />
      <Circle cx="50" cy="88" r="12" />
    </>
  ),
  contrarian: (
    <>
      <Path d="M0 48A40 40 0 0 1 80 48Z" />
      <Path d="M20 52A40 40 0 0 0 100 52Z" />
    </>
  ),
  stat: (
    <>
      <Circle cx="16" cy="85" r="15" />
      <Rect transform="translate(35 36)" width="30" height="64" rx="15" />
      <Rect transform="translate(69 0)" width="30" height="100" rx="15" />
    </>
  ),
  story: (
    <>
      <Path d="M2 94V50A44 44 0 0 1 46 6V28A22 22 0 0 0 24 50H46V94Z" />
      <Path d="M54 94V50A44 44 0 0 1 98 6V28A22 22 0 0 0 76 50H98V94Z" />
    </>
  ),
  mistake: (
    <>
      <Path d="M8 0H46L36 66H18Z" />
      <Path d="M54 0H92L82 66H64Z" />
      <Circle cx="27" cy="86" r="14" />
      <Circle cx="73" cy="86" r="14" />
    </>
  ),
  list: (
    <>
      <Circle cx="14" cy="17" r="14" />
      <Rect transform="translate(33 3)" width="67" height="28" rx="14" />
      <Circle cx="14" cy="50" r="14" />
      <Rect transform="translate(33 36)" width="67" height="28" rx="14" />
      <Circle cx="14" cy="83" r="14" />
      <Rect transform="translate(33 69)" width="67" height="28" rx="14" />
    </>
  ),
  howTo: (
    <>
      <Path d="M0 98a32 32 0 0 1 32 -32v32Z" />
      <Path d="M33 98a32 32 0 0 1 32 -32v32Z" />
      <Path d="M66 98a32 32 0 0 1 32 -32v32Z" />
      <Path d="M33 65a32 32 0 0 1 32 -32v32Z" />
      <Path d="M66 65a32 32 0 0 1 32 -32v32Z" />
      <Path d="M66 32a32 32 0 0 1 32 -32v32Z" />
    </>
  ),
  resultFirst: (
    <>
      <Path
        fillRule="evenodd"
        d="M0 50a50 50 0 1 0 100 0a50 50 0 1 0 -100 0M17 50a33 33 0 1 0 66 0a33 33 0 1 0 -66 0"
      />
      <Circle cx="50" cy="50" r="19" />
    </>
  ),
  challenge: (
    <>
      <Path d="M50 0L96 32V58L50 26L4 58V32Z" />
      <Path d="M50 42L96 74V100L50 68L4 100V74Z" />
    </>
  ),
};

type VideoHookGlyphProps = { type: VideoHookType; size: number; color?: string };

export function VideoHookGlyph({ type, size, color }: VideoHookGlyphProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill={color ?? colors.textOnFill}>
      {GLYPH_SHAPES[type]}
    </Svg>
  );
}
