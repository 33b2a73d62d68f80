import {
  calculateTargetWordCount,
  countSpokenWords,
  SCRIPT_LENGTHS_SECONDS,
  type BeatText,
  type ScriptLengthSeconds,
} from '@creator/contracts/scripts';
import { createScript } from '../../domain/script.ts';
import { selectSuggestedScriptSettings } from '../../store/scriptSelectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { addScript } from './updateScript.ts';

type WrittenScript = { ideaId: string; videoHookId: string | null; beats: readonly BeatText[] };

function findNearestLength(wordCount: number): ScriptLengthSeconds {
  const getDistance = (lengthSeconds: ScriptLengthSeconds): number =>
    Math.abs(calculateTargetWordCount(lengthSeconds) - wordCount);
  return SCRIPT_LENGTHS_SECONDS.reduce((nearest, candidate) =>
    getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
  );
}

/** Saves a script that the creator wrote, and returns its id. It replaces a request to generate the video hook's script. */
export function saveWrittenScript(runtime: AppRuntime, { ideaId, videoHookId, beats }: WrittenScript): string {
  const { generateUuid, clock } = runtime.services;
  const script = createScript(generateUuid(), videoHookId, {
    id: generateUuid(),
    createdAt: clock.getCurrentTime().toISOString(),
    origin: 'written',
    tone: selectSuggestedScriptSettings(runtime.store.getState(), ideaId).tone,
    lengthSeconds: findNearestLength(countSpokenWords(beats)),
    beats: beats.map((beat) => ({ ...beat, id: generateUuid() })),
  });
  addScript(runtime, ideaId, script);
  runtime.requestQueue.removeRequests(
    ({ payload }) => payload.type === 'generateScript' && payload.videoHookId === videoHookId,
  );
  return script.id;
}
