import { calculateSpeakingRate, type SpeakingRate } from '../../domain/speakingRate.ts';
import { useAppState } from '../../store/useAppState.ts';

/** The speaking rate of the idea's brand. */
export function useSpeakingRate(ideaId: string): SpeakingRate {
  return useAppState(({ ideas }) => calculateSpeakingRate(ideas, ideaId));
}
