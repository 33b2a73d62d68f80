import type { ReactNode } from 'react';
import { PROFILE_QUESTIONS } from '../../components/profileQuestions.ts';
import { TopicsField } from '../../components/TopicsField.tsx';
import { areTopicsValid } from '../../domain/topics.ts';
import { useOnboardingDraft } from './OnboardingDraft.tsx';
import { QuestionScreen } from './QuestionScreen.tsx';

export function TopicsScreen(): ReactNode {
  const { draft, updateDraft } = useOnboardingDraft();
  if (!draft.niche) return null;
  return (
    <QuestionScreen
      routeName="Topics"
      question={PROFILE_QUESTIONS.topics}
      buttonLabel="Continue"
      isAnswered={areTopicsValid(draft.topics)}
    >
      <TopicsField niche={draft.niche} topics={draft.topics} onChange={(topics) => updateDraft({ topics })} />
    </QuestionScreen>
  );
}
