import { findPlaceholder } from '@creator/contracts/placeholders';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireWritableBrand } from '../brands/requireWritableBrand.ts';

/** Opens the teleprompter. A script with an unfilled placeholder first gets a warning that leads to the editor. */
export async function startFilming(runtime: AppRuntime, ideaId: string, scriptId: string): Promise<void> {
  const { store, services, navigation } = runtime;
  const idea = store.getState().ideas.get(ideaId);
  const script = idea?.scripts.find(({ id }) => id === scriptId);
  if (!idea || !script || !(await requireWritableBrand(runtime, idea.brandId))) return;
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
