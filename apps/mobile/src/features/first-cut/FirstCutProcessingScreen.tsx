import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { DeletedRecordNotice } from '../../components/DeletedRecordNotice.tsx';
import { Button } from '../../design-system/Button.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import type { Cut } from '../../domain/cut.ts';
import type { Idea } from '../../domain/idea.ts';
import type { Take } from '../../domain/take.ts';
import type { ProcessingProgress, ProcessingStep } from '../../operations/first-cut/analyzeTake.ts';
import { processTake } from '../../operations/first-cut/processTake.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { TaskFailure } from './tasks/TaskFailure.tsx';
import { TaskProgress, type TaskStep } from './tasks/TaskProgress.tsx';
import { useMediaTask } from './tasks/useMediaTask.ts';

const TITLE = 'First Cut';
const STEPS: TaskStep<ProcessingStep>[] = [
  { step: 'reading', label: 'Listening to your take', color: 'cutPause' },
  { step: 'transcribing', label: 'Writing the captions', color: 'cutFiller' },
  { step: 'planning', label: 'Cutting pauses, fillers and retakes', color: 'cutRetake' },
];

function TakeProcessing({ idea, take }: { idea: Idea; take: Take }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();

  function openCut(cut: Cut): void {
    const reference = { ideaId: idea.id, cutId: cut.id };
    if (take.reshootTarget) {
      // The cut is still open when the reshoot started there.
      navigation.dispatch(StackActions.popTo('FirstCut', reference));
      toast.success(`Your new beat ${take.reshootTarget.beatIndex + 1} is in`);
    } else {
      navigation.dispatch(StackActions.replace('FirstCut', reference));
    }
  }

  const { state, retryTask } = useMediaTask<ProcessingProgress, Cut>({
    runTask: (options) => processTake(runtime, idea, take, options),
    onSuccess: openCut,
  });

  if (state.status !== 'running' && state.status !== 'succeeded') {
    return (
      <TaskFailure
        navigationTitle={TITLE}
        title="Your First Cut didn’t come through"
        failure={state.status}
        onRetry={retryTask}
      />
    );
  }
  return (
    <TaskProgress
      navigationTitle={TITLE}
      title={take.reshootTarget ? `Dropping in beat ${take.reshootTarget.beatIndex + 1}` : 'Tightening it up'}
      thumbnailPath={take.thumbnailPath}
      steps={STEPS}
      current={state.status === 'running' ? state.progress : { step: 'planning', progress: 1 }}
      footnote="Your take stays on this phone"
    />
  );
}

export function FirstCutProcessingScreen({ route }: StaticScreenProps<{ ideaId: string; takeId: string }>): ReactNode {
  const navigation = useNavigation();
  const idea = useAppState((state) => state.ideas.get(route.params.ideaId));
  const take = idea?.takes.find(({ id }) => id === route.params.takeId);
  if (!idea || !take) return <DeletedRecordNotice noun="take" />;
  if (take.hasAudio) return <TakeProcessing key={take.id} idea={idea} take={take} />;

  const remedy = take.reshootTarget
    ? {
        label: 'Reshoot it again',
        action: StackActions.replace('BeatReshoot', { ideaId: idea.id, ...take.reshootTarget }),
      }
    : {
        label: 'Choose another take',
        action: StackActions.popTo('Takes', { ideaId: idea.id, scriptId: take.scriptId }),
      };
  return (
    <Screen
      header={<NavigationBar title={TITLE} isModal />}
      footer={<Button label={remedy.label} onPress={() => navigation.dispatch(remedy.action)} />}
    >
      <EmptyState
        icon={MicOff}
        title="This take has no sound"
        message="First Cut works from your voice. Film it again, or choose another take."
      />
    </Screen>
  );
}
