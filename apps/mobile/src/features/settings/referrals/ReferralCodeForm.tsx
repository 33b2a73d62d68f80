import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/Button.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { Text } from '../../../design-system/Text.tsx';
import { TextField } from '../../../design-system/TextField.tsx';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { usePendingAction } from '../../../design-system/usePendingAction.ts';
import { sanitizeText } from '../../../domain/sanitizeText.ts';
import { enterReferralCode } from '../../../operations/account/referrals.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';

export function ReferralCodeForm(): ReactNode {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const code = sanitizeText(text);

  const { isPending, startAction: submitCode } = usePendingAction(async () => {
    if (code === '') return;
    const result = await enterReferralCode(runtime, code);
    if (result.status === 'cancelled') return;
    runtime.services.playHaptic(result.status === 'succeeded' ? 'success' : 'error');
    if (result.status === 'unreachable') setErrorMessage('Can’t reach the server. Check your connection.');
    if (result.status === 'failed')
      setErrorMessage(result.error.userMessage ?? 'That code didn’t work. Check it and try again in a minute.');
  });

  function editText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
  }

  return (
    <View style={styles.form}>
      <Text role="heading" variant="title2">
        Did a friend invite you?
      </Text>
      <TextField
        accessibilityLabel="Your friend’s code"
        placeholder="Your friend’s code"
        isFilled
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="send"
        value={text}
        errorMessage={errorMessage}
        onChangeText={editText}
        onSubmitEditing={() => runAction(submitCode)}
      />
      <Button
        label="Enter code"
        variant="inverse"
        isDisabled={code === ''}
        isLoading={isPending}
        onPress={submitCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md, marginTop: spacing.sm } });
