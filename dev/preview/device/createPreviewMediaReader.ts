import {
  AudioBufferSink,
  AudioBufferSource,
  BufferTarget,
  Output,
  VideoSampleSink,
  WavOutputFormat,
  type InputAudioTrack,
} from 'mediabunny';
import type { MediaReader } from '../../../apps/mobile/src/device/composition/CompositionServices.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import { parseFakeUri } from '../../fakes/device/createFakeStorage.ts';
import { openAudioTrack, openVideoTrack } from './openMediaFile.ts';
import { saveMediaOutput } from './saveMediaOutput.ts';

/** Sample 0 of the result is source time 0. Encoder priming, which has negative timestamps, is dropped. */
async function decodeAudioTrack(track: InputAudioTrack): Promise<AudioBuffer> {
  const sampleRate = await track.getSampleRate();
  const numberOfChannels = await track.getNumberOfChannels();
  const length = Math.ceil((await track.computeDuration()) * sampleRate);
  const trackBuffer = new AudioBuffer({ sampleRate, numberOfChannels, length });
  for await (const { buffer, timestamp } of new AudioBufferSink(track).buffers()) {
    const startIndex = Math.round(timestamp * sampleRate);
    for (let channel = 0; channel < Math.min(numberOfChannels, buffer.numberOfChannels); channel += 1) {
      const samples = buffer.getChannelData(channel).subarray(Math.max(0, -startIndex));
      trackBuffer.copyToChannel(samples, channel, Math.max(0, startIndex));
    }
  }
  return trackBuffer;
}

function resampleToMono(buffer: AudioBuffer, sampleRate: number): Promise<AudioBuffer> {
  const context = new OfflineAudioContext(1, Math.ceil(buffer.duration * sampleRate), sampleRate);
  const sourceNode = new AudioBufferSourceNode(context, { buffer });
  sourceNode.connect(context.destination);
  sourceNode.start();
  return context.startRendering();
}

export function createPreviewMediaReader(files: FileStorage): MediaReader {
  return {
    readVideoMetadata: async (videoUri) => {
      const track = await openVideoTrack(files, videoUri);
      return {
        durationMs: Math.round((await track.computeDuration()) * 1000),
        width: await track.getDisplayWidth(),
        height: await track.getDisplayHeight(),
        hasAudio: (await track.input.getPrimaryAudioTrack()) !== null,
      };
    },

    createThumbnail: async ({ videoUri, outputUri, timeMs, maxHeight }) => {
      const track = await openVideoTrack(files, videoUri);
      const timestamp = Math.max(timeMs / 1000, await track.getFirstTimestamp());
      const sample = await new VideoSampleSink(track).getSample(timestamp);
      if (!sample) throw new RangeError(`The video has no frame at timeMs (${timeMs})`);
      const scale = Math.min(1, maxHeight / sample.displayHeight);
      const canvas = new OffscreenCanvas(
        Math.round(sample.displayWidth * scale),
        Math.round(sample.displayHeight * scale),
      );
      const context = canvas.getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2D context');
      sample.draw(context, 0, 0, canvas.width, canvas.height);
      sample.close();
      const image = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
      await files.writeBytes(parseFakeUri(outputUri), new Uint8Array(await image.arrayBuffer()));
    },

    extractAudio: async (sourceUri, outputUri, sampleRate) => {
      const sourceBuffer = await decodeAudioTrack(await openAudioTrack(files, sourceUri));
      const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
      const audioSource = new AudioBufferSource({ codec: 'pcm-s16' });
      output.addAudioTrack(audioSource);
      await output.start();
      await audioSource.add(await resampleToMono(sourceBuffer, sampleRate));
      await saveMediaOutput(files, output, outputUri);
    },
  };
}
