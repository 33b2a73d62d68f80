import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DeletedRecordNotice } from '../../components/DeletedRecordNotice.tsx';
import { hasTranscript, type CutExport, type CutReference } from '../../domain/cut.ts';
import { exportCut, type ExportProgress, type ExportStep } from '../../operations/first-cut/exportCut.ts';
import { findCut, listCutTakes, type IdeaCut } from '../../operations/first-cut/findCut.ts';
import { startAdapt } from '../../operations/publishing/startAdapt.ts';
import { enqueueLinkCreation } from '../../operations/review/createReviewLink.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { ExportResult } from './ExportResult.tsx';
import { TaskFailure } from './tasks/TaskFailure.tsx';
import { TaskProgress, type TaskStep } from './tasks/TaskProgress.tsx';
import { useMediaTask } from './tasks/useMediaTask.ts';

const TITLE = 'Export';
const STEPS: TaskStep<ExportStep>[] = [
  { step: 'audio', label: 'Cleaning up the sound', color: 'success' },
  { step: 'overlays', label: 'Adding captions', color: 'success' },
  { step: 'video', label: 'Making the video', color: 'success' },
];

/** Where the user goes with the finished video. */
type ExportDestination = 'share' | 'adapt' | 'review';

function CutExporter({ idea, cut, destination }: IdeaCut & { destination: ExportDestination }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { state, retryTask } = useMediaTask<ExportProgress, CutExport>({
    runTask: (options) => exportCut(runtime, { idea, cut }, options),
    onSuccess: async (cutExport) => {
      if (destination === 'share') return;
      const reference = { ideaId: idea.id, cutId: cut.id };
      const source = { ...reference, cutExportId: cutExport.id };
      navigation.goBack();
      if (destination === 'adapt') {
        await startAdapt(runtime, source);
      } else {
        enqueueLinkCreation(runtime, source);
        runtime.navigation.navigate('ReviewComments', reference);
      }
    },
  });

  if (state.status !== 'running' && state.status !== 'succeeded') {
    return (
      <TaskFailure
        navigationTitle={TITLE}
        title="The export didn’t finish"
        failure={state.status}
        onRetry={retryTask}
      />
    );
  }
  if (state.status === 'succeeded' && destination === 'share')
    return <ExportResult idea={idea} cut={cut} cutExport={state.value} />;
  return (
    <TaskProgress
      navigationTitle={TITLE}
      title="Exporting"
      thumbnailPath={listCutTakes({ idea, cut })[0]?.thumbnailPath ?? null}
      steps={STEPS.filter(({ step }) => step !== 'overlays' || hasTranscript(cut))}
      current={state.status === 'running' ? state.progress : { step: 'video', progress: 1 }}
      footnote="Keep the app open until this finishes"
    />
  );
}

export function CutExportScreen({
  route,
}: StaticScreenProps<CutReference & { destination: ExportDestination }>): ReactNode {
  const ideaCut = useAppState((state) => findCut(state, route.params));
  if (!ideaCut) return <DeletedRecordNotice noun="cut" />;
  return <CutExporter {...ideaCut} destination={route.params.destination} />;
}
