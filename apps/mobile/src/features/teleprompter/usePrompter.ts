import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Beat } from '../../domain/script.ts';
import type { SpeakingRate } from '../../domain/speakingRate.ts';
import { canTrackScript } from '../../domain/teleprompter/canTrackScript.ts';
import {
  findBeatStartIndex,
  findCueIndex,
  findRewindIndex,
  splitPrompterWords,
  type PrompterWord,
} from '../../domain/teleprompter/prompterWords.ts';
import type { TeleprompterSettings } from '../../domain/teleprompterSettings.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import type { TrackingFailure } from './trackingFailures.ts';
import { useConstantSpeed } from './useConstantSpeed.ts';

/** Shorter than a spoken word, so that the text adds little to the recognizer's own delay. */
const FOLLOW_DURATION_MS = 250;

export type Prompter = {
  beats: Beat[];
  words: PrompterWord[];
  /** `wordsPerMinute` is the user's own choice, or else `speakingRate`. */
  settings: TeleprompterSettings & { wordsPerMinute: number };
  speakingRate: SpeakingRate;
  /** The number of words spoken so far, with a fraction. The text follows it, whatever sets it. */
  wordPosition: SharedValue<number>;
  /** The whole part of `wordPosition`. It is `words.length` at the end. */
  wordIndex: number;
  /** The beat that is being read, or the cue that is shown. */
  beatIndex: number;
  /** A new object each time that the user moves the position. */
  lastSeek: { wordIndex: number };
  isPlaying: boolean;
  /** The script is shown, playing and not at its end. */
  isScrolling: boolean;
  /** Speech tracking is enabled and has not failed. */
  isTrackingSpeech: boolean;
  trackingFailure: TrackingFailure | null;
  setTrackingFailure: (failure: TrackingFailure | null) => void;
  /** Moves smoothly to the word that the speaker will say next. */
  scrollToWord: (wordIndex: number) => void;
  /** Reports where a drag has left `wordPosition`. */
  endDrag: (wordIndex: number) => void;
  setIsPlaying: (isPlaying: boolean) => void;
  /** Pauses or resumes. At the end, it starts again from the first word. */
  toggleScrolling: () => void;
  rewindBeat: () => void;
  showBeat: (beatIndex: number) => void;
  toggleMode: () => void;
  updateSettings: (changes: Partial<TeleprompterSettings>) => void;
};

/** The reading position in a script, for both the scrolling text and Cue Notes. */
export function usePrompter(beats: Beat[], speakingRate: SpeakingRate): Prompter {
  const { store } = useRuntime();
  const storedSettings = useAppState((state) => state.teleprompterSettings);
  const settings = { ...storedSettings, wordsPerMinute: storedSettings.wordsPerMinute ?? speakingRate.wordsPerMinute };
  const words = useMemo(() => splitPrompterWords(beats), [beats]);
  const isTrackable = useMemo(() => canTrackScript(words), [words]);
  const wordPosition = useSharedValue(0);
  const [wordIndex, setWordIndex] = useState(0);
  // A beat can have a cue and no words, so the word position cannot identify every cue.
  const [cueIndex, setCueIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [lastSeek, setLastSeek] = useState({ wordIndex: 0 });
  const [reportedFailure, setReportedFailure] = useState<TrackingFailure | null>(null);

  const isScriptMode = settings.mode === 'script';
  const hasEnded = wordIndex >= words.length;
  const isScrolling = isPlaying && isScriptMode && !hasEnded;
  const trackingFailure = settings.isSpeechTrackingEnabled && !isTrackable ? 'unsupportedLocale' : reportedFailure;
  const isTrackingSpeech = settings.isSpeechTrackingEnabled && trackingFailure === null;
  const beatIndex = isScriptMode ? ((words[wordIndex] ?? words.at(-1))?.beatIndex ?? 0) : cueIndex;

  useConstantSpeed(wordPosition, {
    isActive: isScrolling && !isTrackingSpeech,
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
    setLastSeek({ wordIndex: index });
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
    speakingRate,
    wordPosition,
    wordIndex,
    beatIndex,
    lastSeek,
    isPlaying,
    isScrolling,
    isTrackingSpeech,
    trackingFailure,
    setTrackingFailure: setReportedFailure,
    setIsPlaying,
    showBeat,
    updateSettings,
    scrollToWord: (index) => {
      if (index !== wordIndex) setCueIndex(findCueIndex(words, index, beats.length));
      wordPosition.set(withTiming(index, { duration: FOLLOW_DURATION_MS }));
    },
    endDrag: (index) => setLastSeek({ wordIndex: index }),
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
