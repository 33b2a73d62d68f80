import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { StepIndicator } from '../../design-system/StepIndicator.tsx';
import { Title } from '../../design-system/Title.tsx';

const QUESTION_ROUTES = ['Niche', 'Topics', 'Frequency', 'BlockedStage'] as const;

type QuestionScreenProps = {
  routeName: (typeof QUESTION_ROUTES)[number];
  question: string;
  buttonLabel: string;
  isAnswered: boolean;
  children: ReactNode;
};

/** One onboarding step. Its button opens the next question, or the first week after the last one. */
export function QuestionScreen({
  routeName,
  question,
  buttonLabel,
  isAnswered,
  children,
}: QuestionScreenProps): ReactNode {
  const navigation = useNavigation();
  const stepIndex = QUESTION_ROUTES.indexOf(routeName);

  function openNextStep(): void {
    Keyboard.dismiss();
    navigation.navigate('Onboarding', { screen: QUESTION_ROUTES[stepIndex + 1] ?? 'FirstWeek' });
  }

  return (
    <Screen
      header={<NavigationBar center={<StepIndicator stepCount={QUESTION_ROUTES.length} currentIndex={stepIndex} />} />}
      footer={<Button label={buttonLabel} isDisabled={!isAnswered} onPress={openNextStep} />}
      contentStyle={styles.content}
    >
      <Title>{question}</Title>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xxl } });
