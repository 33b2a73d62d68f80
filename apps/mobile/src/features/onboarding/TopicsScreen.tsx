import type { ReactNode } from 'react';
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
      question="What could you talk about all day?"
      buttonLabel="Continue"
      isAnswered={areTopicsValid(draft.topics)}
    >
      <TopicsField niche={draft.niche} topics={draft.topics} onChange={(topics) => updateDraft({ topics })} />
    </QuestionScreen>
  );
}
