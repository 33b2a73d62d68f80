import { useMemo } from 'react';
import { calculateStreak, type Streak } from '../../domain/calculateStreak.ts';
import { usePublishingHistory } from './usePublishingHistory.ts';

/** The active brand's streak, in days. */
export function useStreak(): Streak {
  const history = usePublishingHistory();
  return useMemo(() => calculateStreak(history), [history]);
}
