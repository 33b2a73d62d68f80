import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/Button.tsx';
import { commonStyles } from '../design-system/commonStyles.ts';
import { EmptyState } from '../design-system/EmptyState.tsx';
import { Icon } from '../design-system/Icon.tsx';
import { spacing } from '../design-system/layout.ts';
import { NavigationBar } from '../design-system/NavigationBar.tsx';
import { Screen } from '../design-system/Screen.tsx';
import { useTheme } from '../design-system/theme.tsx';
import type { Action } from '../design-system/useActionRunner.ts';
import { useAnnouncement } from '../design-system/useAnnouncement.ts';
import { retryGeneration } from '../operations/generation/requestGeneration.ts';
import type { RequestStatus } from '../operations/request-queue/useRequestStatus.ts';
import { useRuntime } from '../operations/useRuntime.ts';

type GenerationFailureProps = {
  status: Extract<RequestStatus, { state: 'failed' }>;
  screenTitle: string;
  failureTitle: string;
  alternativeAction: { label: string; onPress: Action };
};

/** The whole screen for a generation that failed before there was anything to show. */
export function GenerationFailure({
  status,
  screenTitle,
  failureTitle,
  alternativeAction,
}: GenerationFailureProps): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const isQuotaExceeded = status.error.code === 'quotaExceeded';
  const title = isQuotaExceeded ? 'You’re out of\ngenerations' : failureTitle;
  const message = isQuotaExceeded ? 'Writing your own script is always free.' : 'That didn’t use a generation.';
  useAnnouncement(title);
  return (
    <Screen
      header={<NavigationBar title={screenTitle} />}
      footer={
        <>
          <Button {...alternativeAction} variant="plain" size="small" />
          <Button
            label={isQuotaExceeded ? 'Get more generations' : 'Try again'}
            icon={isQuotaExceeded ? undefined : RotateCw}
            onPress={() => retryGeneration(runtime, status.requestId)}
          />
        </>
      }
    >
      <EmptyState
        title={title}
        message={status.error.userMessage ?? message}
        illustration={
          <View style={styles.illustration}>
            <View style={[styles.card, styles.backCard, { backgroundColor: colors.surface }]} />
            <View
              style={[
                commonStyles.centered,
                styles.card,
                styles.frontCard,
                { backgroundColor: colors.surfaceRaised, borderColor: colors.background },
              ]}
            >
              <Icon
                icon={isQuotaExceeded ? Gauge : CircleAlert}
                size={52}
                color={isQuotaExceeded ? 'warning' : 'danger'}
                strokeWidth={1.75}
              />
            </View>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { marginBottom: spacing.xl },
  card: { width: 148, height: 198, borderRadius: 26 },
  backCard: { position: 'absolute', top: 8, left: -24, transform: [{ rotate: '-10deg' }, { scale: 0.95 }] },
  frontCard: { left: 10, borderWidth: 4, transform: [{ rotate: '5deg' }] },
});
