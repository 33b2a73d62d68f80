import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BlockedStageList } from '../../../components/BlockedStageList.tsx';
import { NicheGrid } from '../../../components/NicheGrid.tsx';
import { PlatformGrid } from '../../../components/PlatformGrid.tsx';
import { PostFrequencyStepper } from '../../../components/PostFrequencyStepper.tsx';
import { PROFILE_QUESTIONS, type ProfileQuestion } from '../../../components/profileQuestions.ts';
import { TopicsField } from '../../../components/TopicsField.tsx';
import { useDiscardPrompt } from '../../../components/useDiscardPrompt.ts';
import { Button } from '../../../design-system/Button.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { areTopicsValid } from '../../../domain/topics.ts';
import { saveProfileAnswers, selectProfileAnswers } from '../../../operations/brands/saveProfileAnswers.ts';
import type { OnboardingAnswers } from '../../../operations/planning/completeOnboarding.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';

/** Changes one onboarding answer. */
export function ProfileAnswerScreen({ route }: StaticScreenProps<{ question: ProfileQuestion }>): ReactNode {
  const { question } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const savedAnswers = useAppState(selectProfileAnswers);
  const [answers, setAnswers] = useState(savedAnswers);
  const { niche, topics, postsPerWeek, platforms, blockedStage } = answers;
  const hasChanges = JSON.stringify(answers) !== JSON.stringify(savedAnswers);
  const allowLeaving = useDiscardPrompt(hasChanges, 'Discard your changes?');
  const hasPlatform = platforms.length > 0;

  const updateAnswers = (changes: Partial<OnboardingAnswers>): void =>
    setAnswers((currentAnswers) => ({ ...currentAnswers, ...changes }));

  function saveAnswers(): void {
    saveProfileAnswers(runtime, answers);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <Button
          label={hasPlatform ? 'Save' : 'Pick at least one platform'}
          isDisabled={!hasChanges || !hasPlatform || !areTopicsValid(topics)}
          onPress={saveAnswers}
        />
      }
      contentStyle={styles.content}
    >
      <Title>{PROFILE_QUESTIONS[question]}</Title>
      {question === 'niche' && (
        <NicheGrid selectedNiche={niche} onSelect={(value) => updateAnswers({ niche: value })} />
      )}
      {question === 'topics' && (
        <TopicsField niche={niche} topics={topics} onChange={(value) => updateAnswers({ topics: value })} />
      )}
      {question === 'frequency' && (
        <>
          <PostFrequencyStepper
            postsPerWeek={postsPerWeek}
            onChange={(value) => updateAnswers({ postsPerWeek: value })}
          />
          <PlatformGrid selectedPlatforms={platforms} onChange={(value) => updateAnswers({ platforms: value })} />
        </>
      )}
      {question === 'blockedStage' && (
        <BlockedStageList selectedStage={blockedStage} onSelect={(value) => updateAnswers({ blockedStage: value })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xxl } });
