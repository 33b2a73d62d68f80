import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GenerationFailure } from '../../components/GenerationFailure.tsx';
import { RequestStatusBanner } from '../../components/RequestStatusBanner.tsx';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Text } from '../../design-system/Text.tsx';
import { cancelGeneration } from '../../operations/generation/requestGeneration.ts';
import type { RequestStatus } from '../../operations/request-queue/useRequestStatus.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectVideoHook } from '../../store/scriptSelectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { BeatSkeletons } from './BeatSkeletons.tsx';
import { VideoHookBanner } from './VideoHookBanner.tsx';

/** The editor until the request for the script's first version succeeds. */
export function PendingScript({ ideaId, status }: { ideaId: string; status: RequestStatus }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const videoHook = useAppState((state) => {
    const payload = state.queuedRequests.get(status.requestId)?.payload;
    return payload?.type === 'generateScript' ? selectVideoHook(state, payload) : undefined;
  });
  if (!videoHook) return null;

  const cancelAndClose = (): void => {
    cancelGeneration(runtime, status.requestId);
    navigation.goBack();
  };

  const writeOwnScript = (): void => {
    cancelGeneration(runtime, status.requestId);
    navigation.dispatch(StackActions.replace('WriteScript', { ideaId, videoHookId: videoHook.id }));
  };

  if (status.state === 'failed') {
    return (
      <GenerationFailure
        status={status}
        screenTitle="Script"
        failureTitle={'Your script didn’t\ncome through'}
        alternativeAction={{ label: 'Write my own script', onPress: writeOwnScript }}
      />
    );
  }
  return (
    <Screen
      header={<NavigationBar title="Script" />}
      contentStyle={styles.content}
      footer={<Button label="Cancel" variant="secondary" onPress={cancelAndClose} />}
    >
      <VideoHookBanner videoHook={videoHook} />
      {status.state === 'sending' && (
        <View accessible role="status" style={styles.labels}>
          <Text variant="title2">Writing your script…</Text>
          <Text variant="callout" color="textSecondary">
            You can leave. It’ll be waiting in your idea.
          </Text>
        </View>
      )}
      <RequestStatusBanner status={status} queuedMessage="We’ll write your script when you’re back." />
      <BeatSkeletons />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl }, labels: { gap: spacing.xs } });
