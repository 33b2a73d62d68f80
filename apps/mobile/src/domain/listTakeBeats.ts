import type { Idea } from './idea.ts';
import { findScriptVersion, type Beat } from './script.ts';

/** The beats of the script version that a take was filmed with. */
export function listTakeBeats(idea: Idea, takeId: string): Beat[] {
  const take = idea.takes.find(({ id }) => id === takeId);
  const script = idea.scripts.find(({ id }) => id === take?.scriptId);
  if (!take || !script) return [];
  return findScriptVersion(script, take.scriptVersionId)?.beats ?? [];
}
