import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { DeletedRecordNotice } from '../../../components/DeletedRecordNotice.tsx';
import { MissingVideoNotice } from '../../../components/MissingVideoNotice.tsx';
import { ThemeProvider } from '../../../design-system/theme.tsx';
import { useServices } from '../../../device/useServices.ts';
import { listBeatReshoots, type Take } from '../../../domain/take.ts';
import { isVideoMissing } from '../../../operations/takes/isVideoMissing.ts';
import type { FilmingSetup } from '../FilmingSetup.ts';
import { Teleprompter } from '../Teleprompter.tsx';
import { useOriginalTake, type OriginalTakeParams } from './useOriginalTake.ts';

const FACINGS_BY_SOURCE: Record<Take['source'], FilmingSetup['fixedFacing']> = {
  frontCamera: 'front',
  backCamera: 'back',
  photoLibrary: null,
};

/** Films one beat with the camera of the original take, and then puts it into that take's cut. */
export function BeatReshootScreen({ route }: StaticScreenProps<OriginalTakeParams & { beatIndex: number }>): ReactNode {
  const { ideaId, originalTakeId, beatIndex } = route.params;
  const navigation = useNavigation();
  const { files } = useServices();
  const original = useOriginalTake(route.params);
  const beat = original?.version.beats[beatIndex];
  const beats = useMemo(() => (beat ? [beat] : []), [beat]);
  if (!original) return <DeletedRecordNotice noun="take" />;
  const { idea, take, version } = original;
  if (isVideoMissing(files, take)) return <MissingVideoNotice navigationTitle="Reshoot" />;

  const reshootTarget = { originalTakeId, beatIndex };
  return (
    <ThemeProvider colorScheme="dark">
      <Teleprompter
        subject={{ ideaId, scriptId: take.scriptId, scriptVersionId: version.id, reshootTarget }}
        beats={beats}
        locale={idea.locale}
        earlierTakes={listBeatReshoots(idea.takes, reshootTarget)}
        fixedFacing={FACINGS_BY_SOURCE[take.source]}
        framingGuidePath={take.thumbnailPath}
        onTakeSaved={({ id }) =>
          navigation.dispatch(StackActions.replace('FirstCutProcessing', { ideaId, takeId: id }))
        }
        onOpenTakes={() => navigation.dispatch(StackActions.popTo('TakeBeats', { ideaId, originalTakeId }))}
      />
    </ThemeProvider>
  );
}
