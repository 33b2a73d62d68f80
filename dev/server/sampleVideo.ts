import fs from 'node:fs/promises';

export const SAMPLE_VIDEO = await fs.readFile(new URL('../preview/public/samples/take.mp4', import.meta.url));

/** A valid MP4 file of exactly `byteCount` bytes: the sample, followed by a `free` box. */
export function padVideo(byteCount: number): Buffer<ArrayBuffer> {
  const freeBox = Buffer.alloc(byteCount - SAMPLE_VIDEO.length, 'padding');
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  return Buffer.concat([SAMPLE_VIDEO, freeBox]);
}
