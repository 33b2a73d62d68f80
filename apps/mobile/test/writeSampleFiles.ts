import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_PATHS } from '../../../dev/fakes/records/samplePaths.ts';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../dev/preview/public/samples');

/** Puts the sample take and its analysis on a fake disk, where the ideas of `buildSampleIdea` expect them. */
export function writeSampleFiles(disk) {
  for (const filePath of [SAMPLE_PATHS.take, SAMPLE_PATHS.takeWords, SAMPLE_PATHS.takeWaveform])
    disk.files.set(filePath, new Uint8Array(readFileSync(path.join(SAMPLE_DIRECTORY, path.basename(filePath)))));
}
