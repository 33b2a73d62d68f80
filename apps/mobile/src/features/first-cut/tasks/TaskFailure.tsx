import { FREE_FIRST_CUT_LIMIT } from '@creator/contracts/tiers';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { MissingVideoNotice } from '../../../components/MissingVideoNotice.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { useAnnouncement } from '../../../design-system/useAnnouncement.ts';
import { useTier } from '../../../operations/billing/useTier.ts';
import type { MediaTaskFailure } from '../../../operations/first-cut/runMediaTask.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { TaskFootnote } from './TaskFootnote.tsx';

type TaskFailureProps = { navigationTitle: string; title: string; failure: MediaTaskFailure; onRetry: () => void };

function RetryableFailure({ navigationTitle, title, failure, onRetry }: TaskFailureProps): ReactNode {
  const isFreeCutUnused = useAppState((state) => state.lifetimeCounts.firstCutCount < FREE_FIRST_CUT_LIMIT);
  const hasQuotaNote = useTier() === 'free' && isFreeCutUnused;
  const content =
    failure === 'diskFull'
      ? {
          icon: HardDrive,
          title: 'Your iPhone is full',
          message: 'Free up some space, then try again.\nYour work is safe.',
        }
      : { icon: CircleAlert, title, message: 'Your work is safe.' };
  useAnnouncement(content.title);

  return (
    <Screen
      header={<NavigationBar title={navigationTitle} isModal />}
      footer={
        <>
          {hasQuotaNote && <TaskFootnote text="That didn’t use your free First Cut" />}
          <Button label="Try again" icon={RotateCw} onPress={onRetry} />
        </>
      }
    >
      <EmptyState {...content} />
    </Screen>
  );
}

export function TaskFailure(props: TaskFailureProps): ReactNode {
  if (props.failure === 'videoMissing') return <MissingVideoNotice navigationTitle={props.navigationTitle} />;
  return <RetryableFailure {...props} />;
}
