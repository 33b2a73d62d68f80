import { getIdeaNextStep } from '../../domain/getIdeaNextStep.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getCurrentTier } from '../billing/requireTier.ts';
import { openFirstCut } from '../first-cut/openFirstCut.ts';
import { buildVideoHooks } from '../generation/buildVideoHooks.ts';
import { startAdapt } from '../publishing/startAdapt.ts';
import { startFilming } from '../takes/startFilming.ts';
import { selectIdeaPosts } from './selectIdeaPosts.ts';

/** Opens the idea's next step, or the idea itself when it has none. */
export async function continueIdea(runtime: AppRuntime, ideaId: string): Promise<void> {
  const { navigation, store } = runtime;
  const idea = store.getState().ideas.get(ideaId);
  if (!idea) return;

  const step = getIdeaNextStep(idea, selectIdeaPosts(store.getState(), ideaId));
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
      navigation.navigate('FirstCut', { ideaId, cutId: step.cutId });
      break;
    case 'publish':
      // Without Pro, the cut's own screen offers sharing and "I posted this".
      if (getCurrentTier(runtime) === 'free') navigation.navigate('FirstCut', { ideaId, cutId: step.cutId });
      else await startAdapt(runtime, { ideaId, cutId: step.cutId, cutExportId: step.cutExportId });
      break;
    case 'viewOutbox':
      navigation.navigate('Outbox');
      break;
    case undefined:
      navigation.navigate('IdeaDetail', { ideaId });
  }
}
