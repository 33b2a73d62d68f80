/** The average power of a quiet room and of loud, close speech, in decibels relative to full scale. */
const SILENCE_DECIBELS = -55;
const PEAK_DECIBELS = -10;

/** A waveform level from 0 to 1. Squaring keeps room noise flat and separates the syllables of speech. */
export function convertDecibelsToLevel(decibels: number): number {
  const ratio = (decibels - SILENCE_DECIBELS) / (PEAK_DECIBELS - SILENCE_DECIBELS);
  return Math.min(1, Math.max(0, ratio)) ** 2;
}
