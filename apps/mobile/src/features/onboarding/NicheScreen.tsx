import type { ReactNode } from 'react';
import { NicheGrid } from '../../components/NicheGrid.tsx';
import { PROFILE_QUESTIONS } from '../../components/profileQuestions.ts';
import { NICHE_LIBRARY } from '../../domain/niches/nicheLibrary.ts';
import { useOnboardingDraft } from './OnboardingDraft.tsx';
import { QuestionScreen } from './QuestionScreen.tsx';

export function NicheScreen(): ReactNode {
  const { draft, updateDraft } = useOnboardingDraft();
  return (
    <QuestionScreen
      routeName="Niche"
      question={PROFILE_QUESTIONS.niche}
      buttonLabel={draft.niche ? `Continue with ${NICHE_LIBRARY[draft.niche].label}` : 'Pick the closest one'}
      isAnswered={draft.niche !== null}
    >
      <NicheGrid selectedNiche={draft.niche} onSelect={(niche) => updateDraft({ niche })} />
    </QuestionScreen>
  );
}
