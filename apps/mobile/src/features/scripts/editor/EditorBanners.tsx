import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadOnlyBanner } from '../../../components/ReadOnlyBanner.tsx';
import { RequestStatusBanner } from '../../../components/RequestStatusBanner.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { SpinnerIcon } from '../../../design-system/SpinnerIcon.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import type { Action } from '../../../design-system/useActionRunner.ts';
import { findScriptProblem } from '../../../domain/findScriptProblem.ts';
import { cancelGeneration, retryGeneration } from '../../../operations/generation/requestGeneration.ts';
import type { RequestStatus } from '../../../operations/request-queue/useRequestStatus.ts';
import { declineOfferedVersion, restoreScriptVersion } from '../../../operations/scripts/updateScript.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { selectScript } from '../../../store/scriptSelectors.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { useBeats, useScriptEditor } from './useScriptEditor.ts';

type EditorBannersProps = { status: RequestStatus | null; isReadOnly: boolean };

/** The state of a rewrite, and whatever stops the script from being edited or filmed. */
export function EditorBanners({ status, isReadOnly }: EditorBannersProps): ReactNode {
  const runtime = useRuntime();
  const { reference } = useScriptEditor();
  const problem = useBeats(findScriptProblem);
  const offeredVersionId = useAppState((state) => selectScript(state, reference)?.offeredVersionId ?? null);
  if (isReadOnly) {
    return (
      <View style={styles.banners}>
        <ReadOnlyBanner requiredTier="studio" reason="brands" />
      </View>
    );
  }
  if (status === null && offeredVersionId === null && problem === null) return null;

  return (
    <View style={styles.banners}>
      {status && (
        <Dismissible dismissLabel="Cancel rewrite" onDismiss={() => cancelGeneration(runtime, status.requestId)}>
          <RewriteStatusBanner status={status} />
        </Dismissible>
      )}
      {offeredVersionId !== null && (
        <Dismissible dismissLabel="Keep this version" onDismiss={() => declineOfferedVersion(runtime, reference)}>
          <StatusBanner
            severity="success"
            icon={Sparkles}
            title="Rewrite is ready"
            message="Nothing was overwritten."
            action={{ label: 'Use it', onPress: () => restoreScriptVersion(runtime, reference, offeredVersionId) }}
          />
        </Dismissible>
      )}
      {problem !== null && <StatusBanner severity="danger" icon={CircleAlert} title={problem} />}
    </View>
  );
}

function RewriteStatusBanner({ status }: { status: RequestStatus }): ReactNode {
  const runtime = useRuntime();
  if (status.state === 'sending')
    return <StatusBanner severity="neutral" icon={SpinnerIcon} title="Rewriting your script…" />;
  if (status.state !== 'failed')
    return <RequestStatusBanner status={status} queuedMessage="We’ll rewrite it when you’re back." />;
  const isQuotaExceeded = status.error.code === 'quotaExceeded';
  return (
    <StatusBanner
      severity={isQuotaExceeded ? 'warning' : 'danger'}
      icon={CircleAlert}
      title={isQuotaExceeded ? 'No generations' : 'Rewrite failed'}
      message={isQuotaExceeded ? 'Editing is still free.' : 'No generation used.'}
      action={{
        label: isQuotaExceeded ? 'Get more' : 'Try again',
        onPress: () => retryGeneration(runtime, status.requestId),
      }}
    />
  );
}

function Dismissible({
  dismissLabel,
  onDismiss,
  children,
}: {
  dismissLabel: string;
  onDismiss: Action;
  children: ReactNode;
}): ReactNode {
  return (
    <Row>
      <View style={commonStyles.fill}>{children}</View>
      <IconButton icon={X} accessibilityLabel={dismissLabel} size={36} onPress={onDismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
});
