import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Screen } from '../../design-system/Screen.tsx';
import { Text } from '../../design-system/Text.tsx';
import { Title } from '../../design-system/Title.tsx';
import { useRuntime } from '../../operations/useRuntime.ts';
import { downloadSpeechModel } from './downloadSpeechModel.ts';
import { WelcomeIllustration } from './WelcomeIllustration.tsx';

export function WelcomeScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();

  function startOnboarding(): void {
    void downloadSpeechModel(runtime);
    navigation.navigate('Onboarding', { screen: 'Niche' });
  }

  return (
    <Screen footer={<Button label="Get started" onPress={startOnboarding} />}>
      <WelcomeIllustration />
      <Title variant="numeral" style={styles.title}>
        {'Say it.\nFilm it.\nPost it.'}
      </Title>
      <Text color="textSecondary" style={styles.subtitle}>
        One voice note in. A finished video out.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.sm }, subtitle: { marginBottom: spacing.lg } });
