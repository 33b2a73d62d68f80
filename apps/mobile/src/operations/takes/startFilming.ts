import { findPlaceholder } from '@creator/contracts/placeholders';
import type { AppRuntime } from '../AppRuntime.ts';

/** Opens the teleprompter. A script with an unfilled placeholder first gets a warning that leads to the editor. */
export async function startFilming(
  { store, services, navigation }: AppRuntime,
  ideaId: string,
  scriptId: string,
): Promise<void> {
  const script = store
    .getState()
    .ideas.get(ideaId)
    ?.scripts.find(({ id }) => id === scriptId);
  if (!script) return;
  const scriptText = script.currentVersion.beats.flatMap((beat) => [beat.spokenText, beat.overlayText]).join('\n');
  const placeholder = findPlaceholder(scriptText);
  const shouldFilm =
    placeholder === null ||
    (await services.dialogs.confirmAction({
      title: 'Your script still has a blank',
      message: `Fill in ${placeholder} first, or say it your own way as you film.`,
      confirmLabel: 'Film anyway',
      cancelLabel: 'Fill it in',
    }));
  if (shouldFilm) navigation.navigate('Teleprompter', { ideaId, scriptId });
  else navigation.navigate('ScriptEditor', { ideaId, scriptId }, { pop: true });
}
