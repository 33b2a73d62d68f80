import { ALL_FORMATS, BufferSource, Input, type InputAudioTrack, type InputVideoTrack } from 'mediabunny';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import { parseFakeUri } from '../../fakes/device/createFakeStorage.ts';

async function openMediaFile(files: FileStorage, uri: string): Promise<Input> {
  const bytes = await files.readBytes(parseFakeUri(uri), 0, Infinity);
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}

export async function openVideoTrack(files: FileStorage, uri: string): Promise<InputVideoTrack> {
  const track = await (await openMediaFile(files, uri)).getPrimaryVideoTrack();
  if (!track) throw new Error(`The file at path "${parseFakeUri(uri)}" has no video track`);
  return track;
}

export async function openAudioTrack(files: FileStorage, uri: string): Promise<InputAudioTrack> {
  const track = await (await openMediaFile(files, uri)).getPrimaryAudioTrack();
  if (!track) throw new Error(`The file at path "${parseFakeUri(uri)}" has no audio track`);
  return track;
}
