import type { Take } from '../../domain/take.ts';
import type { AppRuntime } from '../AppRuntime.ts';

export function selectTake({ store }: AppRuntime, ideaId: string, take: Take): void {
  store.updateRecord('ideas', ideaId, (idea) => {
    const script = idea.scripts.find(({ id }) => id === take.scriptId);
    if (script) script.selectedTakeId = take.id;
  });
}
