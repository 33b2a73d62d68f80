import type { ReactNode } from 'react';
import { BlockedStageList } from '../../components/BlockedStageList.tsx';
import { PROFILE_QUESTIONS } from '../../components/profileQuestions.ts';
import { useOnboardingDraft } from './OnboardingDraft.tsx';
import { QuestionScreen } from './QuestionScreen.tsx';

export function BlockedStageScreen(): ReactNode {
  const { draft, updateDraft } = useOnboardingDraft();
  return (
    <QuestionScreen
      routeName="BlockedStage"
      question={PROFILE_QUESTIONS.blockedStage}
      buttonLabel="Build my week"
      isAnswered={draft.blockedStage !== null}
    >
      <BlockedStageList selectedStage={draft.blockedStage} onSelect={(blockedStage) => updateDraft({ blockedStage })} />
    </QuestionScreen>
  );
}
