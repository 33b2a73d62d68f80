import type { VoiceSignal } from '../../domain/voiceSignal.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** The 50 that the voice summary reads, and enough older ones to undo a whole deck. Every swipe rewrites them all. */
export const MAX_VOICE_SIGNAL_COUNT = 60;

/** Adds the signal to the brand of its idea, replacing a signal with the same id. */
export function recordVoiceSignal({ store, services }: AppRuntime, signal: Omit<VoiceSignal, 'createdAt'>): void {
  const { ideas, brands } = store.getState();
  const idea = ideas.get(signal.ideaId);
  const brand = idea && brands.get(idea.brandId);
  if (!brand) return;
  const createdAt = services.clock.getCurrentTime().toISOString();
  const otherSignals = brand.voiceSignals.filter(({ id }) => id !== signal.id);
  const voiceSignals = [...otherSignals, { ...signal, createdAt }].slice(-MAX_VOICE_SIGNAL_COUNT);
  store.saveRecord('brands', { ...brand, voiceSignals });
}

export function removeVoiceSignal({ store }: AppRuntime, ideaId: string, signalId: string): void {
  const idea = store.getState().ideas.get(ideaId);
  if (!idea) return;
  store.updateRecord('brands', idea.brandId, (brand) => {
    brand.voiceSignals = brand.voiceSignals.filter(({ id }) => id !== signalId);
  });
}

export function clearVoiceSignals({ store }: AppRuntime, brandId: string): void {
  store.updateRecord('brands', brandId, (brand) => {
    brand.voiceSignals = [];
  });
}
