import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Mic from 'lucide-react-native/icons/mic';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Timer from 'lucide-react-native/icons/timer';
import type { ComponentProps, ReactNode } from 'react';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import type { RecordingOutcome } from '../../operations/capture/startMemoRecording.ts';
import { RestoredDraftBanner } from './RestoredDraftBanner.tsx';
import type { CaptureSession } from './useCaptureSession.ts';

type BannerKind = RecordingOutcome | 'restored' | 'unreadable';

const BANNERS: Partial<Record<BannerKind, ComponentProps<typeof StatusBanner>>> = {
  interrupted: {
    severity: 'warning',
    icon: PhoneMissed,
    title: 'Recording was interrupted',
    message: 'We kept everything up to that point.',
  },
  limitReached: {
    severity: 'neutral',
    icon: Timer,
    title: 'That’s the 3-minute limit',
    message: 'Type anything you didn’t get to say.',
  },
  tooShort: {
    severity: 'neutral',
    icon: Mic,
    title: 'That was too short',
    message: 'Tap the dot and say a little more.',
  },
  diskFull: {
    severity: 'danger',
    icon: HardDrive,
    title: 'Your iPhone is out of space',
    message: 'There’s no room for a memo. Free some up, then tap the dot.',
  },
  failed: {
    severity: 'danger',
    icon: CircleAlert,
    title: 'Couldn’t record',
    message: 'A call or another app may be using the mic. Tap the dot to try again.',
  },
  unreadable: {
    severity: 'danger',
    icon: CircleAlert,
    title: 'Couldn’t recover your last memo',
    message: 'The app closed while recording. Say it again, or type it.',
  },
};

function getBannerKind({ draft, isDraftRestored, recordingOutcome, mode }: CaptureSession): BannerKind | null {
  if (draft?.memo?.wasInterrupted) return 'interrupted';
  if (draft?.recording?.isUnreadable) return 'unreadable';
  const isTyping = mode === 'text' && !draft?.memo;
  if (recordingOutcome && !isTyping) return recordingOutcome;
  return isDraftRestored && (isTyping || draft?.memo) ? 'restored' : null;
}

/** Says how the recording ended when the user did not end it, or that the draft is from an earlier visit. */
export function CaptureBanner({ session }: { session: CaptureSession }): ReactNode {
  const kind = getBannerKind(session);
  if (kind === 'restored') return <RestoredDraftBanner session={session} />;
  const bannerProps = kind && BANNERS[kind];
  return bannerProps ? <StatusBanner {...bannerProps} /> : null;
}
