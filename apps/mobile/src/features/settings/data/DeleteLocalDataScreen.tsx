import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { DeletionScreen, describeServerRecords } from '../../../components/DeletionScreen.tsx';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { deleteLocalData, selectLibraryServerRecords } from '../../../operations/storage/deleteLocalData.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';

export function DeleteLocalDataScreen(): ReactNode {
  const runtime = useRuntime();
  const now = useCurrentTime();
  const state = useAppState((currentState) => currentState);
  const { account, brands, ideas } = state;
  const serverEffects = describeServerRecords(selectLibraryServerRecords(state, now));
  const localEffects = [
    ideas.size > 0 && {
      icon: Lightbulb,
      title: formatCount(ideas.size, 'idea'),
      subtitle: 'With every memo, script, take and cut',
    },
    {
      icon: CircleUserRound,
      title: formatCount(brands.size, 'brand'),
      subtitle: 'With your voice, week plans and settings',
    },
    { icon: ChartNoAxesColumn, title: 'Your streak and insights' },
  ].filter((effect) => effect !== false);

  return (
    <DeletionScreen
      title="Delete this app’s data?"
      message={
        account
          ? 'This signs you out. Your account, your plan and videos in Photos stay.'
          : 'The app starts over. Videos in Photos stay.'
      }
      effects={[...localEffects, ...serverEffects]}
      buttonLabel="Delete data"
      needsConnection={serverEffects.length > 0}
      onDelete={() => deleteLocalData(runtime)}
    />
  );
}
