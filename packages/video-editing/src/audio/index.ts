export { calculateWaveformLevels } from './calculateWaveformLevels.ts';
export type { AudioSegment } from './readSegment.ts';
export { renderAudio } from './renderAudio.ts';
export { decodePcm16, encodeWav, WAV_HEADER_BYTES } from './wav.ts';
