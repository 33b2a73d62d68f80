import type { BufferTarget, Output, OutputFormat } from 'mediabunny';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import { parseFakeUri } from '../../fakes/device/createFakeStorage.ts';

/** Finalizes `output` and writes it to the fake disk. */
export async function saveMediaOutput(
  files: FileStorage,
  output: Output<OutputFormat, BufferTarget>,
  outputUri: string,
): Promise<void> {
  await output.finalize();
  const { buffer } = output.target;
  if (!buffer) throw new Error('output.target.buffer is null after finalize');
  await files.writeBytes(parseFakeUri(outputUri), new Uint8Array(buffer));
}
