import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { commonStyles } from './commonStyles.ts';
import { radii, spacing } from './layout.ts';
import { PressableScale } from './PressableScale.tsx';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';

const TOAST_DURATION_MS = 6000;

export function showUndoToast(message: string, onUndo: () => void): void {
  function undoAndDismiss(): void {
    toast.dismiss(toastId);
    onUndo();
  }
  const toastId = toast.custom(<UndoToast message={message} onUndo={undoAndDismiss} />, {
    duration: TOAST_DURATION_MS,
  });
}

function UndoToast({ message, onUndo }: { message: string; onUndo: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={spacing.md} style={[styles.toast, { backgroundColor: colors.surfaceRaised }]}>
      <Text role="alert" variant="calloutStrong" style={commonStyles.fill}>
        {message}
      </Text>
      <PressableScale haptic="selection" hitSlop={spacing.lg} onPress={onUndo}>
        <Text variant="calloutStrong" color="accentText">
          Undo
        </Text>
      </PressableScale>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
});
