import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../design-system/layout.ts';
import { Screen } from '../../design-system/Screen.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import { CaptureBanner } from './CaptureBanner.tsx';
import { DraftTextField } from './DraftTextField.tsx';
import { PermissionNotice } from './PermissionNotice.tsx';
import { SaveIdeaFooter } from './SaveIdeaFooter.tsx';
import { SlotPrompt } from './SlotPrompt.tsx';
import type { CaptureSession } from './useCaptureSession.ts';
import { usePostSlot } from './usePostSlot.ts';

type TextCaptureProps = { header: ReactNode; session: CaptureSession; onSave: () => Promise<void> };

export function TextCapture({ header, session, onSave }: TextCaptureProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const postSlot = usePostSlot(session.postSlotId);
  const { draft, deniedPermission } = session;
  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={<SaveIdeaFooter text={draft?.text ?? ''} onSave={onSave} />}
    >
      <CaptureBanner session={session} />
      {postSlot && <SlotPrompt postSlot={postSlot} variant="title2" />}
      <DraftTextField
        session={session}
        accessibilityLabel="Your idea"
        placeholder={postSlot ? 'Your answer' : 'What’s the idea?'}
        autoFocus={deniedPermission === null}
        style={[styles.field, { minHeight: isCompact ? 140 : 248, backgroundColor: colors.surface }]}
      />
      {deniedPermission && <PermissionNotice permissionKind={deniedPermission} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
  field: {
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl,
    borderRadius: radii.sheet,
  },
});
