import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RequestStatusBanner } from '../../components/RequestStatusBanner.tsx';
import { Button } from '../../design-system/Button.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Skeleton } from '../../design-system/Skeleton.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { RequestStatus } from '../../operations/request-queue/useRequestStatus.ts';

const LAST_LINE_WIDTHS = ['62%', '80%', '48%', '70%'] as const;

/** The editor while the request for its first version is being sent or waits in the queue. */
export function ScriptWriting({ status, onCancel }: { status: RequestStatus; onCancel: Action }): ReactNode {
  return (
    <Screen
      header={<NavigationBar title="Script" />}
      contentStyle={styles.content}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      {status.state === 'sending' && (
        <View accessible role="status" style={styles.labels}>
          <Text variant="title1">Writing your script…</Text>
          <Text variant="callout" color="textSecondary">
            You can leave. It’ll be waiting in your idea.
          </Text>
        </View>
      )}
      <RequestStatusBanner status={status} queuedMessage="We’ll write your script when you’re back." />
      {LAST_LINE_WIDTHS.map((lastLineWidth, index) => (
        <Row key={lastLineWidth} aria-hidden align="flex-start" gap={spacing.md}>
          <Text variant="title2" color="textTertiary" align="center" allowFontScaling={false} style={styles.beatNumber}>
            {index + 1}
          </Text>
          <View style={styles.lines}>
            <Skeleton width="36%" height={12} />
            <Skeleton height={18} />
            <Skeleton width={lastLineWidth} height={18} />
            <Skeleton width={112} height={24} borderRadius={radii.tag} />
          </View>
        </Row>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
  labels: { gap: spacing.xs },
  beatNumber: { width: spacing.xl },
  lines: { flex: 1, gap: spacing.sm, paddingTop: 6 },
});
