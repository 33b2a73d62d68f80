import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../design-system/colors.ts';
import { radii } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { PrompterWord } from '../../domain/teleprompter/prompterWords.ts';

const SPACE_WIDTH_RATIO = 0.22;
/** A narrow column keeps the reader's eyes near the lens. */
export const SCRIPT_MARGIN = 40;

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * 1.25);
}

type ScriptWordProps = Pick<ViewProps, 'onLayout'> & {
  word: PrompterWord;
  fontSize: number;
  isSpoken?: boolean;
  isCurrent?: boolean;
};

/** The teleprompter has its own text size, so Dynamic Type does not apply. */
export function ScriptWord({ word, fontSize, isSpoken, isCurrent, onLayout }: ScriptWordProps): ReactNode {
  const { colors } = useTheme();
  const unspokenColor: ColorName = word.isPlaceholder ? 'warning' : 'textPrimary';
  return (
    <View onLayout={onLayout} style={[styles.word, word.hasSpaceAfter && { marginEnd: fontSize * SPACE_WIDTH_RATIO }]}>
      <Text
        variant="title1"
        align="center"
        allowFontScaling={false}
        color={isSpoken ? 'textTertiary' : unspokenColor}
        style={{ fontSize, lineHeight: getLineHeight(fontSize) }}
      >
        {word.text}
      </Text>
      {isCurrent && <View style={[styles.underline, { backgroundColor: colors.accent }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { maxWidth: '100%' },
  underline: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 3, borderRadius: radii.full },
});
