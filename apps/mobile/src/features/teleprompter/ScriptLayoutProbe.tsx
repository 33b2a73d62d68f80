import { Fragment, memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupWordsIntoLines, type PrompterLine } from '../../domain/teleprompter/prompterLines.ts';
import type { PrompterWord } from '../../domain/teleprompter/prompterWords.ts';
import { SCRIPT_MARGIN, ScriptWord } from './ScriptWord.tsx';

export type ScriptLayout = { fontSize: number; lines: PrompterLine[] };

type ScriptLayoutProbeProps = { words: PrompterWord[]; fontSize: number; onMeasure: (layout: ScriptLayout) => void };

/** Lays out the whole script invisibly and reports where its lines break. Each beat starts a line. */
export const ScriptLayoutProbe = memo(function ScriptLayoutProbe({
  words,
  fontSize,
  onMeasure,
}: ScriptLayoutProbeProps): ReactNode {
  const wordTopsRef = useRef<number[]>([]);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  /** Each word has its own layout event. The timer reports them together. */
  function saveWordTop(wordIndex: number, top: number): void {
    wordTopsRef.current[wordIndex] = top;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      onMeasure({ fontSize, lines: groupWordsIntoLines(words.map((_, index) => wordTopsRef.current[index] ?? 0)) });
    }, 0);
  }

  return (
    <View aria-hidden style={styles.probe}>
      {words.map((word, index) => (
        <Fragment key={index}>
          {word.beatIndex !== words[index - 1]?.beatIndex && <View style={styles.lineBreak} />}
          <ScriptWord
            word={word}
            fontSize={fontSize}
            onLayout={({ nativeEvent }) => saveWordTop(index, nativeEvent.layout.y)}
          />
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  lineBreak: { width: '100%' },
  probe: {
    position: 'absolute',
    left: SCRIPT_MARGIN,
    right: SCRIPT_MARGIN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    opacity: 0,
    pointerEvents: 'none',
  },
});
