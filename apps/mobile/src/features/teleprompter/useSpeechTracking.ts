import type { SpeechTracker } from '@creator/video-editing';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../device/useServices.ts';
import { listUncommonWords } from '../../domain/listUncommonWords.ts';
import { createPrompterTracker } from '../../domain/teleprompter/createPrompterTracker.ts';
import type { Prompter } from './usePrompter.ts';
import type { RecorderState } from './useTakeRecorder.ts';

/** A recognizer that receives no audio reports no error, and the text would wait for ever. */
const FIRST_WORD_TIMEOUT_MS = 8000;

type TrackingSession = { tracker: SpeechTracker; hasHeardWords: boolean };

/**
 * Moves `prompter` with the speaker's voice. The recognizer runs from the countdown to the end of a take, also while
 * the script is paused, so that it does not touch the audio session during the recording.
 */
export function useSpeechTracking(prompter: Prompter, locale: string, recorderStatus: RecorderState['status']): void {
  const { liveSpeechRecognizer, errorReporter } = useServices();
  const sessionRef = useRef<TrackingSession>(null);
  const { isTrackingSpeech, isScrolling, isPlaying, lastSeek, settings } = prompter;
  const isRecording = recorderStatus === 'recording';
  const isListening = isTrackingSpeech && (isScrolling || isRecording || recorderStatus === 'countingDown');
  const isFollowing = isListening && (settings.mode === 'script' ? isPlaying : isRecording);

  const followWords = useEffectEvent((session: TrackingSession, words: string[]) => {
    const wordIndex = session.tracker.updatePosition(words);
    if (isFollowing) prompter.scrollToWord(wordIndex);
    else session.tracker.seekTo(prompter.wordIndex);
  });
  const reportFailure = useEffectEvent(prompter.setTrackingFailure);
  const getWordIndex = useEffectEvent(() => prompter.wordIndex);

  useEffect(() => {
    if (!isListening) return;
    const controller = new AbortController();
    const session = { tracker: createPrompterTracker(prompter.words), hasHeardWords: false };
    session.tracker.seekTo(getWordIndex());
    sessionRef.current = session;
    void liveSpeechRecognizer
      .recognizeSpeech({
        locale,
        expectedWords: listUncommonWords(prompter.beats),
        signal: controller.signal,
        onWords: (words) => {
          session.hasHeardWords = true;
          followWords(session, words);
        },
      })
      .catch((error: unknown) => {
        errorReporter.reportError(error);
        return 'stopped' as const;
      })
      .then((outcome) => {
        if (outcome !== 'cancelled') reportFailure(outcome);
      });
    return () => controller.abort();
  }, [isListening, liveSpeechRecognizer, errorReporter, locale, prompter.words, prompter.beats]);

  useEffect(() => {
    sessionRef.current?.tracker.seekTo(lastSeek.wordIndex);
  }, [lastSeek]);

  // The camera can take the microphone when it starts recording, so the words heard before that do not count.
  useEffect(() => {
    if (isRecording && sessionRef.current) sessionRef.current.hasHeardWords = false;
  }, [isRecording]);

  useEffect(() => {
    if (!isFollowing) return;
    const timer = setTimeout(() => {
      if (!sessionRef.current?.hasHeardWords) reportFailure('nothingHeard');
    }, FIRST_WORD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isFollowing]);
}
