import type { Cut } from '../../domain/cut.ts';
import { getIdeaNextStep } from '../../domain/getIdeaNextStep.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getCurrentTier } from '../billing/requireTier.ts';
import { requireWritableBrand } from '../brands/requireWritableBrand.ts';
import { findCurrentExport } from '../first-cut/exportCut.ts';
import { openFirstCut } from '../first-cut/openFirstCut.ts';
import { buildVideoHooks } from '../generation/buildVideoHooks.ts';
import { startAdapt } from '../publishing/startAdapt.ts';
import { startFilming } from '../takes/startFilming.ts';
import { selectIdeaPosts } from './selectIdeaPosts.ts';

/** A free user shares the video, and others adapt it. A cut that changed after its export is exported again first. */
async function startPublishing(runtime: AppRuntime, ideaId: string, cut: Cut): Promise<void> {
  const destination = getCurrentTier(runtime) === 'free' ? 'share' : 'adapt';
  const cutExport = findCurrentExport(runtime.services, cut);
  if (destination === 'adapt' && cutExport)
    await startAdapt(runtime, { ideaId, cutId: cut.id, cutExportId: cutExport.id });
  else runtime.navigation.navigate('CutExport', { ideaId, cutId: cut.id, destination });
}

/** Opens the idea's next step, or the idea itself when it has none. */
export async function continueIdea(runtime: AppRuntime, ideaId: string): Promise<void> {
  const { navigation, store } = runtime;
  const idea = store.getState().ideas.get(ideaId);
  if (!idea) return;

  const step = getIdeaNextStep(idea, selectIdeaPosts(store.getState(), ideaId));
  const isEdit = step !== null && step.kind !== 'viewOutbox';
  if (isEdit && !(await requireWritableBrand(runtime, idea.brandId))) return;

  switch (step?.kind) {
    case 'buildVideoHooks':
      await buildVideoHooks(runtime, ideaId);
      break;
    case 'reviewVideoHooks':
      navigation.navigate('VideoHookDeck', { ideaId });
      break;
    case 'chooseVideoHook':
      navigation.navigate('KeptVideoHooks', { ideaId });
      break;
    case 'writeScript':
      navigation.navigate('ScriptSetup', { ideaId, videoHookId: step.videoHookId });
      break;
    case 'film':
      await startFilming(runtime, ideaId, step.scriptId);
      break;
    case 'createCut':
      await openFirstCut(runtime, ideaId, step.takeId);
      break;
    case 'exportCut':
      navigation.navigate('FirstCut', { ideaId, cutId: step.cut.id });
      break;
    case 'publish':
      await startPublishing(runtime, ideaId, step.cut);
      break;
    case 'viewOutbox':
      navigation.navigate('Outbox');
      break;
    case undefined:
      navigation.navigate('IdeaDetail', { ideaId });
  }
}
