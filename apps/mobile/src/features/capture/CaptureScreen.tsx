import type { StaticScreenProps } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { SegmentedControl, type Segment } from '../../design-system/SegmentedControl.tsx';
import { ThemeProvider } from '../../design-system/theme.tsx';
import type { CaptureMode, CaptureOptions } from '../../operations/capture/startCapture.ts';
import { TextCapture } from './TextCapture.tsx';
import { TranscriptReview } from './TranscriptReview.tsx';
import { useCaptureActions } from './useCaptureActions.ts';
import { useCaptureSession } from './useCaptureSession.ts';
import { VoiceCapture } from './VoiceCapture.tsx';

const MODE_SEGMENTS: Segment<CaptureMode>[] = [
  { value: 'voice', label: 'Voice', icon: Mic },
  { value: 'text', label: 'Text', icon: Keyboard },
];

function CaptureContent({ options }: { options: CaptureOptions }): ReactNode {
  const session = useCaptureSession(options);
  const { selectMode, redoRecording, closeCapture, saveIdea } = useCaptureActions(session);
  const { draft, mode } = session;

  if (draft?.memo) {
    return (
      <TranscriptReview
        session={session}
        draft={draft}
        memo={draft.memo}
        onClose={closeCapture}
        onRedo={redoRecording}
        onSave={saveIdea}
      />
    );
  }

  const header = (
    <NavigationBar
      isModal
      onBack={closeCapture}
      center={<SegmentedControl segments={MODE_SEGMENTS} selectedValue={mode} onSelect={selectMode} />}
    />
  );
  return mode === 'voice' ? (
    <VoiceCapture header={header} session={session} onRedo={redoRecording} />
  ) : (
    <TextCapture header={header} session={session} onSave={saveIdea} />
  );
}

export function CaptureScreen({ route }: StaticScreenProps<CaptureOptions>): ReactNode {
  return (
    <ThemeProvider colorScheme="dark">
      <CaptureContent options={route.params} />
    </ThemeProvider>
  );
}
