import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ComponentProps, ReactNode } from 'react';
import { SpinnerIcon } from '../../design-system/SpinnerIcon.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { useServices } from '../../device/useServices.ts';
import type { DraftTranscription } from './useDraftTranscription.ts';

/** Says why the memo has no transcript, and what to do next. */
export function TranscriptionBanner({ transcription }: { transcription: DraftTranscription }): ReactNode {
  const { permissions } = useServices();
  const { status, retryTranscription, downloadModel } = transcription;
  if (status === 'transcribed' || status === 'transcribing') return null;

  const banners: Record<typeof status, ComponentProps<typeof StatusBanner>> = {
    noSpeech: {
      severity: 'warning',
      icon: MicOff,
      title: 'We didn’t hear any words',
      message: 'Redo it closer to the mic, or type your idea.',
    },
    modelNotInstalled: {
      severity: 'warning',
      icon: Download,
      title: 'One download first',
      message: 'Your memo is safe. Get the speech model to see the text.',
      action: { label: 'Download', onPress: downloadModel },
    },
    downloading: {
      severity: 'neutral',
      icon: SpinnerIcon,
      title: 'Downloading the speech model',
      message: 'Your words appear when it’s done.',
    },
    downloadFailed: {
      severity: 'warning',
      icon: CloudOff,
      title: 'Couldn’t download',
      message: 'Your memo is safe. Check your connection, or type your idea.',
      action: { label: 'Try again', onPress: downloadModel },
    },
    dictationDisabled: {
      severity: 'warning',
      icon: MicOff,
      title: 'Dictation is off',
      message: 'Turn it on in Settings › General › Keyboard, or type your idea.',
      action: { label: 'Try again', onPress: retryTranscription },
    },
    unsupportedLocale: {
      severity: 'warning',
      icon: Languages,
      title: 'Can’t transcribe this language',
      message: 'Your memo is safe. Type the idea to save it.',
    },
    permissionDenied: {
      severity: 'warning',
      icon: MicOff,
      title: 'Speech recognition is off',
      message: 'Your memo is safe. Turn it on, or type your idea.',
      action: { label: 'Settings', onPress: permissions.openSettings },
    },
    failed: {
      severity: 'danger',
      icon: CircleAlert,
      title: 'Couldn’t transcribe',
      message: 'Your memo is safe. Try again, or type your idea.',
      action: { label: 'Try again', onPress: retryTranscription },
    },
  };
  return <StatusBanner {...banners[status]} />;
}
