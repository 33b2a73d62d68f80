import type { Take } from '../../domain/take.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { updateScript } from '../scripts/updateScript.ts';

export function selectTake(runtime: AppRuntime, ideaId: string, { id, scriptId }: Take): void {
  updateScript(runtime, { ideaId, scriptId }, (script) => ({ ...script, selectedTakeId: id }));
}
