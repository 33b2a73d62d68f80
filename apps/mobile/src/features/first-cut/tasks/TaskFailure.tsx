import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { MissingVideoNotice } from '../../../components/MissingVideoNotice.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import type { MediaTaskFailure } from '../../../operations/first-cut/runMediaTask.ts';

type TaskFailureProps = { navigationTitle: string; title: string; failure: MediaTaskFailure; onRetry: () => void };

export function TaskFailure({ navigationTitle, title, failure, onRetry }: TaskFailureProps): ReactNode {
  if (failure === 'videoMissing') return <MissingVideoNotice navigationTitle={navigationTitle} />;
  return (
    <Screen
      header={<NavigationBar title={navigationTitle} isModal />}
      footer={<Button label="Try again" icon={RotateCw} onPress={onRetry} />}
    >
      {failure === 'diskFull' ? (
        <EmptyState
          icon={HardDrive}
          title="Your iPhone is full"
          message="Free up some space, then try again. Your work is safe, and that didn’t use a First Cut."
        />
      ) : (
        <EmptyState icon={CircleAlert} title={title} message="Your work is safe, and that didn’t use a First Cut." />
      )}
    </Screen>
  );
}
