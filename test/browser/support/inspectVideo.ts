import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

export async function readVideoFormat(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  return {
    videoCodec: await videoTrack.getCodec(),
    audioCodec: await audioTrack.getCodec(),
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    durationSeconds: await videoTrack.computeDuration(),
  };
}

/** Decodes the frame at each of `timesSeconds` in the browser, and counts the pixels of `rect` that are close to `rgb`. */
export function countMatchingPixels(page, bytes, { timesSeconds, rect, rgb }) {
  return page.evaluate(
    async ({ base64, timesSeconds, rect, rgb }) => {
      const video = document.createElement('video');
      const waitForEvent = (eventName) =>
        new Promise((resolve, reject) => {
          video.addEventListener(eventName, resolve, { once: true });
          video.onerror = () => reject(new Error(`The video does not decode: ${video.error.message}`));
        });
      video.src = URL.createObjectURL(await (await fetch(`data:video/mp4;base64,${base64}`)).blob());
      await waitForEvent('loadeddata');

      const context = new OffscreenCanvas(1080, 1920).getContext('2d', { willReadFrequently: true });
      const pixelCounts = [];
      for (const timeSeconds of timesSeconds) {
        video.currentTime = timeSeconds;
        await waitForEvent('seeked');
        context.drawImage(video, 0, 0, 1080, 1920);
        const { data } = context.getImageData(rect.x, rect.y, rect.width, rect.height);
        let pixelCount = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
          if (rgb.every((value, channel) => Math.abs(data[offset + channel] - value) < 24)) pixelCount += 1;
        }
        pixelCounts.push(pixelCount);
      }
      return pixelCounts;
    },
    { base64: bytes.toString('base64'), timesSeconds, rect, rgb },
  );
}

/** Decodes the whole audio track in the browser. */
export function decodeAudio(page, bytes) {
  return page.evaluate(async (base64) => {
    const encodedBytes = await (await fetch(`data:video/mp4;base64,${base64}`)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(encodedBytes);
    const peak = audio.getChannelData(0).reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
    return { durationSeconds: audio.duration, peak };
  }, bytes.toString('base64'));
}
