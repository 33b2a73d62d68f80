import { splitAtPlaceholders } from '@creator/contracts/placeholders';
import type { ReactNode } from 'react';
import { Text as NestedText } from 'react-native';
import { applyOpacity } from '../design-system/colors.ts';
import { Text, type TextProps } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';

type PlaceholderTextProps = Omit<TextProps, 'children'> & { children: string };

/** Text in which each placeholder, such as "[your number]", is highlighted. */
export function PlaceholderText({ children, ...textProps }: PlaceholderTextProps): ReactNode {
  const { colors } = useTheme();
  const highlightStyle =
    textProps.color === 'textOnFill'
      ? { backgroundColor: applyOpacity(colors.textOnFill, 0.16) }
      : { color: colors.warning, backgroundColor: applyOpacity(colors.warning, 0.14) };
  return (
    <Text {...textProps}>
      {splitAtPlaceholders(children).map(({ text, isPlaceholder }, index) =>
        isPlaceholder ? (
          <NestedText key={index} style={highlightStyle}>
            {text}
          </NestedText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
