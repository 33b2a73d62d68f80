import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text.tsx';
import { getMaxFontScale, typography } from './typography.ts';

/** A no-break space and Inter's circle. The full stop of the title font is not round. */
const DOT_TEXT = '\u00A0●';
const DOT_SCALE = 0.35;

type TitleProps = Omit<TextProps, 'children'> & { children: string };

/** A heading that ends in the record dot, unless it ends in other punctuation. */
export function Title({ children, variant = 'largeTitle', ...textProps }: TitleProps): ReactNode {
  const hasDot = !/[?!…]$/.test(children);
  const dotSize = typography[variant].fontSize * DOT_SCALE;
  return (
    <Text role="heading" aria-label={children.replaceAll('\n', ' ')} variant={variant} {...textProps}>
      {children.replace(/\.$/, '')}
      {hasDot && (
        <Text
          variant="caption"
          color="accent"
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          style={{ fontSize: dotSize }}
        >
          {DOT_TEXT}
        </Text>
      )}
    </Text>
  );
}
