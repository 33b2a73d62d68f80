export { calculateWaveformLevels } from './calculateWaveformLevels.ts';
export { renderAudio, type AudioSegment } from './renderAudio.ts';
export { decodePcm16, encodeWav, WAV_HEADER_BYTES } from './wav.ts';
