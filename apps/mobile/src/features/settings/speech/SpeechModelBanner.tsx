import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { radii } from '../../../design-system/layout.ts';
import { Skeleton } from '../../../design-system/Skeleton.tsx';
import { SpinnerIcon } from '../../../design-system/SpinnerIcon.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import type { SpeechModelStatus } from '../../../device/audio/AudioServices.ts';
import { useServices } from '../../../device/useServices.ts';
import { useAppState } from '../../../store/useAppState.ts';

type ModelState = SpeechModelStatus | 'checking' | 'downloading' | 'failed';

/** The state of one language's on-device model, with its download. Give each locale its own `key`. */
export function SpeechModelBanner({ locale }: { locale: string }): ReactNode {
  const { speechTranscriber, errorReporter } = useServices();
  const isOnline = useAppState((state) => state.isOnline);
  const [modelState, setModelState] = useState<ModelState>('checking');

  useEffect(() => {
    speechTranscriber.getSpeechModelStatus(locale).then(setModelState, (error: unknown) => {
      errorReporter.reportError(error);
      setModelState('failed');
    });
  }, [speechTranscriber, errorReporter, locale]);

  async function downloadModel(): Promise<void> {
    setModelState('downloading');
    try {
      await speechTranscriber.installSpeechModel(locale);
      setModelState(await speechTranscriber.getSpeechModelStatus(locale));
    } catch (error) {
      errorReporter.reportError(error);
      setModelState('failed');
    }
  }

  if (modelState === 'checking') return <Skeleton height={64} borderRadius={radii.card} />;

  const banners: Record<typeof modelState | 'offline', ComponentProps<typeof StatusBanner>> = {
    installed: {
      severity: 'success',
      icon: CircleCheck,
      title: 'Ready on this iPhone',
      message: 'It works offline, and your audio stays here.',
    },
    downloadable: {
      severity: 'warning',
      icon: Download,
      title: 'Needs a download',
      message: 'Then it works offline.',
      action: { label: 'Download', onPress: downloadModel },
    },
    offline: {
      severity: 'warning',
      icon: CloudOff,
      title: 'Needs a download',
      message: 'You’re offline. Connect once to get it.',
    },
    downloading: {
      severity: 'neutral',
      icon: SpinnerIcon,
      title: 'Downloading…',
      message: 'You can leave this screen.',
    },
    failed: {
      severity: 'danger',
      icon: CircleAlert,
      title: 'It isn’t ready yet',
      message: 'Check your connection and free space.',
      action: { label: 'Try again', onPress: downloadModel },
    },
    unsupported: {
      severity: 'warning',
      icon: TriangleAlert,
      title: 'Not available on this iPhone',
      message: 'Turning on Dictation for it in iOS Settings may add it. You can still record and type.',
    },
  };
  const needsDownload = modelState === 'downloadable' || modelState === 'failed';
  return <StatusBanner {...banners[needsDownload && !isOnline ? 'offline' : modelState]} />;
}
