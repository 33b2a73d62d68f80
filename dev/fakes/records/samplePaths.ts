import type { FilePath } from '../../../apps/mobile/src/domain/filePath.ts';

/** Where the preview's disk holds the files of `dev/preview/public/samples/`, for built records to reference. */
export const SAMPLE_PATHS = {
  take: 'documents/samples/take.mp4',
  takeWords: 'documents/samples/take.aligned-words.json',
  takeWaveform: 'documents/samples/take.waveform.json',
  memo: 'documents/samples/memo.m4a',
  portrait1: 'documents/samples/portrait-1.jpg',
  portrait2: 'documents/samples/portrait-2.jpg',
  portrait3: 'documents/samples/portrait-3.jpg',
} satisfies Record<string, FilePath>;
