import type { RewriteKind, ScriptReference, ScriptSettings } from '../../domain/script.ts';
import type { VideoHookReference } from '../../domain/videoHook.ts';
import { selectScript } from '../../store/scriptSelectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requestGeneration } from '../generation/requestGeneration.ts';

/** Resolves to the id that the script will have, or to null when the generation cannot start. */
export async function requestScript(
  runtime: AppRuntime,
  reference: VideoHookReference,
  settings: ScriptSettings,
): Promise<string | null> {
  const scriptId = runtime.services.generateUuid();
  const request = await requestGeneration(runtime, { type: 'generateScript', scriptId, ...reference, ...settings });
  return request?.type === 'generateScript' ? request.scriptId : null;
}

/** Resolves to whether the rewrite is queued. Without `settings`, it keeps the script's tone and length. */
export async function requestRewrite(
  runtime: AppRuntime,
  { ideaId, scriptId }: ScriptReference,
  kind: RewriteKind,
  settings?: ScriptSettings,
): Promise<boolean> {
  const version = selectScript(runtime.store.getState(), { ideaId, scriptId })?.currentVersion;
  if (!version) return false;
  const { tone, lengthSeconds } = settings ?? version;
  const request = await requestGeneration(runtime, {
    type: 'rewriteScript',
    ideaId,
    scriptId,
    kind,
    tone,
    lengthSeconds,
    baseBeats: version.beats,
  });
  return request !== null;
}
