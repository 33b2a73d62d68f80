import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getAdjustableProps } from '../../design-system/getAdjustableProps.ts';
import { radii, SCREEN_MARGIN } from '../../design-system/layout.ts';
import { useTheme } from '../../design-system/theme.tsx';
import { isRightToLeftText } from '../../domain/isRightToLeftText.ts';
import { buildScrollCurve, type PrompterLine } from '../../domain/teleprompter/prompterLines.ts';
import { ScriptLayoutProbe, type ScriptLayout } from './ScriptLayoutProbe.tsx';
import { getLineHeight, SCRIPT_MARGIN, ScriptWord } from './ScriptWord.tsx';
import type { Prompter } from './usePrompter.ts';

const VISIBLE_LINE_COUNT = 5;
const READING_MARK_SIZE = 10;
/** A line's opacity at each distance below the reading mark, in lines. */
const FADE_DISTANCES = [-1.6, -1, 3, 3.8];
const FADE_OPACITIES = [0, 1, 1, 0];

type ScriptLineProps = { prompter: Prompter; line: PrompterLine; fontSize: number; scrollOffset: DerivedValue<number> };

function ScriptLine({ prompter, line, fontSize, scrollOffset }: ScriptLineProps): ReactNode {
  const { startIndex, endIndex, top } = line;
  const lineHeight = getLineHeight(fontSize);
  const lineWords = prompter.words.slice(startIndex, endIndex);
  const beatText = prompter.beats[lineWords[0]?.beatIndex ?? 0]?.spokenText ?? '';
  const positionStyle = useAnimatedStyle(() => {
    const distance = top - scrollOffset.get();
    return {
      opacity: interpolate(distance / lineHeight, FADE_DISTANCES, FADE_OPACITIES, 'clamp'),
      transform: [{ translateY: lineHeight + distance }],
    };
  });

  return (
    <Animated.View style={[styles.line, { direction: isRightToLeftText(beatText) ? 'rtl' : 'ltr' }, positionStyle]}>
      {lineWords.map((word, index) => (
        <ScriptWord
          key={index}
          word={word}
          fontSize={fontSize}
          isSpoken={startIndex + index < prompter.wordIndex}
          isCurrent={startIndex + index === prompter.wordIndex}
        />
      ))}
    </Animated.View>
  );
}

/** The lines around the word position. A tap pauses or resumes, and a drag moves the position. */
export function ScrollingScript({ prompter }: { prompter: Prompter }): ReactNode {
  const { beats, beatIndex, words, wordIndex, wordPosition, settings, showBeat, toggleScrolling, endDrag } = prompter;
  const { colors } = useTheme();
  const [{ fontSize, lines }, setLayout] = useState<ScriptLayout>({ fontSize: settings.fontSize, lines: [] });
  const lineHeight = getLineHeight(fontSize);
  const { wordPositions, offsets } = useMemo(() => buildScrollCurve(lines, lineHeight), [lines, lineHeight]);
  const scrollOffset = useDerivedValue(() => interpolate(wordPosition.get(), wordPositions, offsets, 'clamp'));

  const panGesture = usePanGesture({
    onUpdate: ({ changeY }) => {
      'worklet';
      const offset = interpolate(wordPosition.get(), wordPositions, offsets, 'clamp');
      wordPosition.set(interpolate(offset - changeY, offsets, wordPositions, 'clamp'));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(endDrag, Math.floor(wordPosition.get()));
    },
  });
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: toggleScrolling });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const lineIndex = lines.findLastIndex((line) => line.startIndex <= wordIndex);
  const nearbyLines = lines.slice(Math.max(0, lineIndex - 3), lineIndex + VISIBLE_LINE_COUNT + 2);

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={`Beat ${beatIndex + 1} of ${beats.length}`}
        aria-valuetext={beats[beatIndex]?.spokenText}
        {...getAdjustableProps((direction) => {
          if (beats[beatIndex + direction]) showBeat(beatIndex + direction);
        })}
        style={{ height: VISIBLE_LINE_COUNT * lineHeight }}
      >
        <View style={[StyleSheet.absoluteFill, styles.clipped]}>
          <ScriptLayoutProbe words={words} fontSize={settings.fontSize} onMeasure={setLayout} />
        </View>
        <View
          style={[
            styles.readingMark,
            { top: 1.5 * lineHeight - READING_MARK_SIZE / 2, backgroundColor: colors.accent },
          ]}
        />
        {nearbyLines.map((line) => (
          <ScriptLine
            key={line.startIndex}
            prompter={prompter}
            line={line}
            fontSize={fontSize}
            scrollOffset={scrollOffset}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  line: {
    position: 'absolute',
    top: 0,
    left: SCRIPT_MARGIN,
    right: SCRIPT_MARGIN,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  readingMark: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    width: READING_MARK_SIZE,
    height: READING_MARK_SIZE,
    borderRadius: radii.full,
  },
});
