import MicOff from 'lucide-react-native/icons/mic-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import type { Take } from '../../domain/take.ts';

export function TakeProblemBanner({ take }: { take: Take }): ReactNode {
  if (!take.hasAudio) {
    const message =
      take.source === 'photoLibrary'
        ? 'First Cut needs your voice. Import a video with sound, or film a new take.'
        : 'First Cut needs your voice. Check your microphone, then film a new take.';
    return <StatusBanner severity="danger" icon={MicOff} title="This take has no sound" message={message} />;
  }
  if (!take.wasInterrupted) return null;
  return (
    <StatusBanner
      severity="warning"
      icon={TriangleAlert}
      title="This take was interrupted"
      message="Everything up to that moment is saved."
    />
  );
}
