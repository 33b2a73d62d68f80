import type { CutReference } from '../../domain/cut.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { findCut, getOriginalTakeId } from '../first-cut/findCut.ts';

/** Opens the teleprompter with one beat of a cut, which then uses the new recording. Dismiss any sheet first. */
export function startBeatReshoot(
  { store, navigation }: AppRuntime,
  { beatIndex, ...reference }: CutReference & { beatIndex: number },
): void {
  const ideaCut = findCut(store.getState(), reference);
  if (!ideaCut) return;
  navigation.navigate('BeatReshoot', {
    ideaId: reference.ideaId,
    originalTakeId: getOriginalTakeId(ideaCut),
    beatIndex,
  });
}
