import type { ReactNode } from 'react';
import { PlatformGrid } from '../../components/PlatformGrid.tsx';
import { PostFrequencyStepper } from '../../components/PostFrequencyStepper.tsx';
import { PROFILE_QUESTIONS } from '../../components/profileQuestions.ts';
import { useOnboardingDraft } from './OnboardingDraft.tsx';
import { QuestionScreen } from './QuestionScreen.tsx';

export function FrequencyScreen(): ReactNode {
  const { draft, updateDraft } = useOnboardingDraft();
  const hasPlatform = draft.platforms.length > 0;
  return (
    <QuestionScreen
      routeName="Frequency"
      question={PROFILE_QUESTIONS.frequency}
      buttonLabel={hasPlatform ? 'Continue' : 'Pick at least one platform'}
      isAnswered={hasPlatform}
    >
      <PostFrequencyStepper
        postsPerWeek={draft.postsPerWeek}
        onChange={(postsPerWeek) => updateDraft({ postsPerWeek })}
      />
      <PlatformGrid selectedPlatforms={draft.platforms} onChange={(platforms) => updateDraft({ platforms })} />
    </QuestionScreen>
  );
}
