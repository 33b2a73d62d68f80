import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Chip } from '../../../design-system/Chip.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { MIN_TOUCH_SIZE } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { usePermission } from '../../../device/system/usePermission.ts';
import type { TranscriptStatus } from '../../../domain/cut.ts';
import type { Idea } from '../../../domain/idea.ts';
import type { Take } from '../../../domain/take.ts';
import { transcribeTake } from '../../../operations/takes/transcribeTake.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';

const STATUSES: Record<TranscriptStatus | 'pending', { message: string; isRetryable: boolean }> = {
  pending: { message: 'Checking it against your script…', isRetryable: false },
  transcribed: { message: 'This take doesn’t follow the script’s beats.', isRetryable: false },
  noWords: { message: 'We couldn’t hear any words in this take.', isRetryable: false },
  unsupportedLocale: { message: 'Your iPhone can’t check takes in this language yet.', isRetryable: false },
  modelNotInstalled: { message: 'Go online once to check takes against your script.', isRetryable: true },
  permissionDenied: { message: 'Checking your takes needs Speech Recognition.', isRetryable: true },
  failed: { message: 'We couldn’t check this take against your script.', isRetryable: true },
};

/** Transcribes the take, says why it has no beats to show, and offers the remedy where there is one. */
export function TranscriptionStatus({ idea, take }: { idea: Idea; take: Take }): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const permission = usePermission('speechRecognition');
  const [status, setStatus] = useState<keyof typeof STATUSES>('pending');
  const startTranscription = useEffectEvent(() => transcribeTake(runtime, idea, take));
  useEffect(() => {
    if (status === 'pending') void startTranscription().then(({ transcriptStatus }) => setStatus(transcriptStatus));
  }, [status]);

  const { message, isRetryable } = STATUSES[status];
  const remedy =
    status === 'permissionDenied' && permission.status === 'denied'
      ? { label: 'Settings', onPress: runtime.services.permissions.openSettings }
      : { label: 'Try again', onPress: () => setStatus('pending') };
  return (
    <Row justify={isRetryable ? 'space-between' : 'center'} style={styles.row}>
      {status === 'pending' && <ActivityIndicator color={colors.textSecondary} />}
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={commonStyles.shrink}
      >
        {message}
      </Text>
      {isRetryable && <Chip {...remedy} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, minHeight: MIN_TOUCH_SIZE } });
