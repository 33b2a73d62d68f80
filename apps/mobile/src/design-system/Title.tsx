import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text.tsx';
import { typography } from './typography.ts';

const DOT_SCALE = 1.15;

type TitleProps = Omit<TextProps, 'children'> & { children: string };

/** A heading that ends in the record dot, unless it ends in other punctuation. */
export function Title({ children, variant = 'largeTitle', ...textProps }: TitleProps): ReactNode {
  const hasDot = !/[?!…]$/.test(children);
  return (
    <Text role="heading" aria-label={children.replaceAll('\n', ' ')} variant={variant} {...textProps}>
      {children.replace(/\.$/, '')}
      {hasDot && (
        <Text variant={variant} color="accent" style={{ fontSize: typography[variant].fontSize * DOT_SCALE }}>
          .
        </Text>
      )}
    </Text>
  );
}
