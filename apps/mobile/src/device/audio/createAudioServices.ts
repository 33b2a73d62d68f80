import { audioPlayer } from './audioPlayer.ts';
import { audioRecorder } from './audioRecorder.ts';
import type { AudioServices } from './AudioServices.ts';
import { liveSpeechRecognizer } from './liveSpeechRecognizer.ts';
import { speechTranscriber } from './speechTranscriber.ts';

export function createAudioServices(): AudioServices {
  return { audioRecorder, audioPlayer, speechTranscriber, liveSpeechRecognizer };
}
