import type { ScriptAlignment } from '../alignment/alignScript.ts';
import type { SpeechActivity } from '../speech-detection/detectSpeech.ts';
import type { MonoAudio, TimeRange } from '../types.ts';
import type { Transcript } from './parseTranscript.ts';

/** Everything that is known about a take before any cut is decided. */
export type TakeAnalysis = {
  audio: MonoAudio;
  takeRange: TimeRange;
  activity: SpeechActivity;
  transcript: Transcript;
  /** Its word indexes refer to `transcript.words`. */
  alignment: ScriptAlignment;
};
