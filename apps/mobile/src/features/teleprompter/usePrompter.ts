import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Beat } from '../../domain/script.ts';
import {
  findBeatStartIndex,
  findRewindIndex,
  splitPrompterWords,
  type PrompterWord,
} from '../../domain/teleprompter/prompterWords.ts';
import type { TeleprompterSettings } from '../../domain/teleprompterSettings.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { useConstantSpeed } from './useConstantSpeed.ts';

export type Prompter = {
  beats: Beat[];
  words: PrompterWord[];
  settings: TeleprompterSettings;
  /** The number of words spoken so far, with a fraction. The text follows it, whatever sets it. */
  wordPosition: SharedValue<number>;
  /** The whole part of `wordPosition`. It is `words.length` at the end. */
  wordIndex: number;
  /** The beat that is being read, or the cue that is shown. */
  beatIndex: number;
  isScrolling: boolean;
  setIsPlaying: (isPlaying: boolean) => void;
  /** Pauses or resumes. At the end, it starts again from the first word. */
  toggleScrolling: () => void;
  rewindBeat: () => void;
  showBeat: (beatIndex: number) => void;
  toggleMode: () => void;
  updateSettings: (changes: Partial<TeleprompterSettings>) => void;
};

/** The reading position in a script, for both the scrolling text and Cue Notes. */
export function usePrompter(beats: Beat[]): Prompter {
  const { store } = useRuntime();
  const settings = useAppState((state) => state.teleprompterSettings);
  const words = useMemo(() => splitPrompterWords(beats), [beats]);
  const wordPosition = useSharedValue(0);
  const [wordIndex, setWordIndex] = useState(0);
  // A beat can have a cue and no words, so the word position cannot identify every cue.
  const [cueIndex, setCueIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);

  const isScriptMode = settings.mode === 'script';
  const hasEnded = wordIndex >= words.length;
  const isScrolling = isPlaying && isScriptMode && !hasEnded;
  const beatIndex = isScriptMode ? ((words[wordIndex] ?? words.at(-1))?.beatIndex ?? 0) : cueIndex;

  useConstantSpeed(wordPosition, {
    isActive: isScrolling,
    wordCount: words.length,
    wordsPerMinute: settings.wordsPerMinute,
  });
  useAnimatedReaction(
    () => Math.floor(wordPosition.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setWordIndex, index);
    },
  );

  function seekToWord(index: number): void {
    wordPosition.set(index);
    setWordIndex(index);
  }

  function showBeat(newBeatIndex: number): void {
    setCueIndex(newBeatIndex);
    seekToWord(findBeatStartIndex(words, newBeatIndex));
  }

  function updateSettings(changes: Partial<TeleprompterSettings>): void {
    store.saveValue('teleprompterSettings', { ...store.getState().teleprompterSettings, ...changes });
  }

  return {
    beats,
    words,
    settings,
    wordPosition,
    wordIndex,
    beatIndex,
    isScrolling,
    setIsPlaying,
    showBeat,
    updateSettings,
    rewindBeat: () => seekToWord(findRewindIndex(words, wordIndex)),
    toggleScrolling: () => {
      if (hasEnded) seekToWord(0);
      setIsPlaying(!isScrolling);
    },
    toggleMode: () => {
      setCueIndex(beatIndex);
      updateSettings({ mode: isScriptMode ? 'cueNotes' : 'script' });
    },
  };
}
