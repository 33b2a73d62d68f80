import { createHash } from 'node:crypto';

export type ReceivedVideo = {
  byteCount: number;
  /** In lowercase hexadecimal. */
  sha256: string;
  /** Null when no movie header was found. */
  durationMs: number | null;
};

/** Measures a video as it arrives, without keeping its bytes. */
export type VideoReceiver = {
  appendBytes: (bytes: Uint8Array) => void;
  getByteCount: () => number;
  describeVideo: () => ReceivedVideo;
};

/** Reads a version 0 `mvhd` box that lies wholly within `bytes`. */
function findDurationMs(bytes: Uint8Array): number | null {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const typeIndex = buffer.indexOf('mvhd\0');
  if (typeIndex === -1 || typeIndex + 24 > buffer.length) return null;
  const ticksPerSecond = buffer.readUInt32BE(typeIndex + 16);
  const tickCount = buffer.readUInt32BE(typeIndex + 20);
  return Math.round((tickCount / ticksPerSecond) * 1000);
}

export function createVideoReceiver(): VideoReceiver {
  const checksum = createHash('sha256');
  let byteCount = 0;
  let durationMs: number | null = null;
  return {
    appendBytes: (bytes) => {
      checksum.update(bytes);
      byteCount += bytes.length;
      durationMs ??= findDurationMs(bytes);
    },
    getByteCount: () => byteCount,
    describeVideo: () => ({ byteCount, sha256: checksum.copy().digest('hex'), durationMs }),
  };
}
