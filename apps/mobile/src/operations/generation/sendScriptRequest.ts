import type { RouteInput } from '@creator/contracts/apiRoute';
import { generateScriptRoute, videoHookTextSchema } from '@creator/contracts/generationApi';
import { findFilledText } from '../../domain/findFilledText.ts';
import { sanitizeBeatText, sanitizeText } from '../../domain/sanitizeText.ts';
import { createScript, findScriptVersion, type ScriptVersion } from '../../domain/script.ts';
import { applyRewrite, offerRewrite } from '../../domain/scriptVersions.ts';
import type { VideoHook } from '../../domain/videoHook.ts';
import { selectScript } from '../../store/scriptSelectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { RequestOutcome } from '../request-queue/createRequestQueue.ts';
import type { AttemptOf } from '../request-queue/RequestHandlers.ts';
import { addScript, updateScript } from '../scripts/updateScript.ts';
import { buildGenerationContext, GENERATION_TIMEOUT_MS } from './buildGenerationContext.ts';
import { saveGenerationUsage } from './saveGenerationUsage.ts';

type ScriptAttempt = AttemptOf<'generateScript' | 'rewriteScript'>;
type ScriptRequestBody = RouteInput<typeof generateScriptRoute>['body'];

/** A placeholder that the creator filled in the script stays filled in a rewrite. */
function buildVideoHookText(
  { type, text }: VideoHook,
  payload: ScriptAttempt['payload'],
): ScriptRequestBody['videoHook'] {
  const beats = payload.type === 'rewriteScript' ? payload.baseBeats : [];
  const candidates = beats
    .map((beat) => sanitizeText(beat.spokenText))
    .filter((spokenText) => videoHookTextSchema.shape.text.safeParse(spokenText).success);
  return { type, text: findFilledText(text, candidates) };
}

function buildRewrite(payload: ScriptAttempt['payload']): ScriptRequestBody['rewrite'] {
  if (payload.type === 'generateScript' || payload.kind === 'rebuild') return null;
  return { kind: payload.kind, beats: payload.baseBeats.map(sanitizeBeatText) };
}

/** The text must not change while the creator reads it to the camera. */
function isTeleprompterOpen({ navigation }: AppRuntime): boolean {
  return navigation.isReady() && navigation.getCurrentRoute()?.name === 'Teleprompter';
}

/** Stores the reply as a new script, or as a new version of the script that is rewritten. */
export async function sendScriptRequest(
  runtime: AppRuntime,
  { id: versionId, payload, signal }: ScriptAttempt,
): Promise<RequestOutcome> {
  const { api, store, services } = runtime;
  const { tone, lengthSeconds } = payload;
  const idea = store.getState().ideas.get(payload.ideaId);
  const script = selectScript(store.getState(), payload);
  const isObsolete =
    payload.type === 'generateScript'
      ? script !== undefined
      : !script || findScriptVersion(script, versionId) !== undefined;
  if (!idea || isObsolete) return { status: 'succeeded' };

  const videoHookId = payload.type === 'generateScript' ? payload.videoHookId : script?.videoHookId;
  const videoHook = idea.videoHooks.find(({ id }) => id === videoHookId);
  const body: ScriptRequestBody = {
    ...buildGenerationContext(runtime, idea, versionId),
    videoHook: videoHook ? buildVideoHookText(videoHook, payload) : null,
    tone,
    lengthSeconds,
    rewrite: buildRewrite(payload),
  };
  const result = await api.sendRequest(generateScriptRoute, { body, signal, timeoutMs: GENERATION_TIMEOUT_MS });
  await saveGenerationUsage(runtime, result);
  if (result.status !== 'succeeded' || signal.aborted) return result;

  const version: ScriptVersion = {
    id: versionId,
    createdAt: services.clock.getCurrentTime().toISOString(),
    origin: payload.type === 'generateScript' ? 'generated' : payload.kind,
    tone,
    lengthSeconds,
    beats: result.data.beats.map((beat) => ({ ...beat, id: services.generateUuid() })),
  };
  if (payload.type === 'generateScript') {
    addScript(runtime, idea.id, createScript(payload.scriptId, payload.videoHookId, version));
  } else if (isTeleprompterOpen(runtime)) {
    updateScript(runtime, payload, (currentScript, takes) => offerRewrite(currentScript, version, takes));
  } else {
    updateScript(runtime, payload, (currentScript, takes) =>
      applyRewrite(currentScript, { version, baseBeats: payload.baseBeats }, takes),
    );
  }
  return result;
}
