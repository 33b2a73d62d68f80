import type { ComponentType, ReactNode } from 'react';
import type { ColorName } from './colors.ts';
import { useTheme } from './theme.tsx';

/** A Lucide icon, imported on its own as in `lucide-react-native/icons/mic`, or a component like one. */
export type IconComponent = ComponentType<{ size: number; color: string; strokeWidth?: number; fill?: string }>;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName; strokeWidth?: number; isFilled?: boolean };

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} fill={isFilled ? colors[color] : 'none'} />;
}
