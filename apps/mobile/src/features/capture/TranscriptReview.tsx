import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemoPlayer } from '../../components/MemoPlayer.tsx';
import { Button } from '../../design-system/Button.tsx';
import { Icon } from '../../design-system/Icon.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Skeleton } from '../../design-system/Skeleton.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { CaptureDraft } from '../../domain/captureDraft.ts';
import type { Memo } from '../../domain/idea.ts';
import { CaptureBanner } from './CaptureBanner.tsx';
import { DraftTextField } from './DraftTextField.tsx';
import { SaveIdeaFooter } from './SaveIdeaFooter.tsx';
import { TranscriptionBanner } from './TranscriptionBanner.tsx';
import type { CaptureSession } from './useCaptureSession.ts';
import { useDraftTranscription } from './useDraftTranscription.ts';

const SKELETON_LINE_WIDTHS = ['82%', '96%', '88%', '92%', '54%'] as const;

function TranscriptSkeleton(): ReactNode {
  return (
    <View accessible aria-busy style={styles.skeleton}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={23} borderRadius={radii.tag} />
      ))}
      <Text variant="callout" color="textTertiary">
        Writing down what you said…
      </Text>
    </View>
  );
}

type TranscriptReviewProps = {
  session: CaptureSession;
  draft: CaptureDraft;
  memo: Memo;
  onClose: Action;
  onRedo: Action;
  onSave: () => Promise<void>;
};

export function TranscriptReview({ session, draft, memo, onClose, onRedo, onSave }: TranscriptReviewProps): ReactNode {
  const transcription = useDraftTranscription(draft.isTranscribed);
  const isTranscribing = transcription.status === 'transcribing';
  return (
    <Screen
      header={<NavigationBar isModal title={draft.isTranscribed ? 'Sound right?' : 'Your memo'} onBack={onClose} />}
      footer={
        <SaveIdeaFooter
          text={draft.text}
          note="Your memo stays on this phone"
          isDisabled={isTranscribing}
          secondaryButton={<Button label="Redo" variant="secondary" icon={RotateCcw} onPress={onRedo} />}
          onSave={onSave}
        />
      }
    >
      <MemoPlayer memo={memo} />
      <CaptureBanner session={session} />
      <TranscriptionBanner transcription={transcription} />
      {isTranscribing ? (
        <TranscriptSkeleton />
      ) : (
        <DraftTextField
          session={session}
          accessibilityLabel="Transcript"
          placeholder="Type your idea"
          style={[styles.transcript, !draft.isTranscribed && styles.typedText]}
        />
      )}
      {draft.isTranscribed && draft.text !== '' && (
        <Row gap={6}>
          <Icon icon={Pencil} size={16} color="textTertiary" />
          <Text variant="callout" color="textTertiary">
            Tap any word to fix it
          </Text>
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
  transcript: { minHeight: 44, paddingTop: spacing.sm },
  typedText: { minHeight: 160 },
});
