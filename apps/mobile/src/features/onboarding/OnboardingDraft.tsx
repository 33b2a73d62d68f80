import type { Niche } from '@creator/contracts/niches';
import { createContext, use, useState, type ReactNode } from 'react';
import type { BlockedStage } from '../../domain/profile.ts';
import { selectDefaultBrand, type OnboardingAnswers } from '../../operations/planning/completeOnboarding.ts';
import { useAppState } from '../../store/useAppState.ts';

type OnboardingDraft = Omit<OnboardingAnswers, 'niche' | 'blockedStage'> & {
  niche: Niche | null;
  blockedStage: BlockedStage | null;
};

type DraftState = { draft: OnboardingDraft; updateDraft: (changes: Partial<OnboardingDraft>) => void };

const DraftContext = createContext<DraftState | null>(null);

/** Holds the answers above the question screens, so that going back loses none of them. */
export function OnboardingDraftProvider({ children }: { children: ReactNode }): ReactNode {
  const existingBrand = useAppState(selectDefaultBrand);
  const [draft, setDraft] = useState<OnboardingDraft>({
    niche: existingBrand?.niche ?? null,
    topics: existingBrand?.topics ?? '',
    postsPerWeek: 5,
    platforms: ['tiktok', 'instagram', 'youtube'],
    blockedStage: null,
  });

  function updateDraft(changes: Partial<OnboardingDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  return <DraftContext value={{ draft, updateDraft }}>{children}</DraftContext>;
}

export function useOnboardingDraft(): DraftState {
  const draftState = use(DraftContext);
  if (!draftState) throw new Error('useOnboardingDraft requires an OnboardingDraftProvider');
  return draftState;
}
