import type { AppRuntime } from '../AppRuntime.ts';

type FilmSlotRequest = { ideaId: string; filmSlotId?: string; time: Date };

/** Moves the slot with `filmSlotId` to `time`, or creates a slot when the idea has no such slot. */
export function saveFilmSlot(
  { store, services }: Pick<AppRuntime, 'store' | 'services'>,
  { ideaId, filmSlotId = services.generateUuid(), time }: FilmSlotRequest,
): void {
  store.updateRecord('ideas', ideaId, (idea) => {
    idea.filmSlots = [
      ...idea.filmSlots.filter(({ id }) => id !== filmSlotId),
      { id: filmSlotId, scheduledAt: time.toISOString(), isCompleted: false },
    ];
  });
}

export function deleteFilmSlot({ store }: Pick<AppRuntime, 'store'>, ideaId: string, filmSlotId: string): void {
  store.updateRecord('ideas', ideaId, (idea) => {
    idea.filmSlots = idea.filmSlots.filter(({ id }) => id !== filmSlotId);
  });
}
