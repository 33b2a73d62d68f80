import { useMemo } from 'react';
import { calculateSpeakingRate, type SpeakingRate } from '../../domain/speakingRate.ts';
import type { Take } from '../../domain/take.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { useAppState } from '../../store/useAppState.ts';

/** The rate scans the library, so it is calculated again when the idea's takes change, and not on every keystroke. */
function createRateSelector(ideaId: string): (state: AppState) => SpeakingRate {
  let cache: { takes: Take[] | undefined; rate: SpeakingRate } | null = null;
  return ({ ideas }) => {
    const takes = ideas.get(ideaId)?.takes;
    if (cache === null || cache.takes !== takes) cache = { takes, rate: calculateSpeakingRate(ideas, ideaId) };
    return cache.rate;
  };
}

/** The speaking rate of the idea's brand. */
export function useSpeakingRate(ideaId: string): SpeakingRate {
  return useAppState(useMemo(() => createRateSelector(ideaId), [ideaId]));
}
