import type { FilmSlot } from '../../../apps/mobile/src/domain/filmSlot.ts';

export function buildFilmSlot(overrides: Partial<FilmSlot> = {}): FilmSlot {
  return { id: crypto.randomUUID(), scheduledAt: '2027-01-21T10:30:00.000Z', isCompleted: false, ...overrides };
}
