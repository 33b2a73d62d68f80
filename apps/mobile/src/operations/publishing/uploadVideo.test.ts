import { createPublishingContext, VIDEO } from '../../../test/createPublishingContext.ts';
import { uploadVideo } from './uploadVideo.ts';

async function uploadVideoOfSize(byteCount) {
  const { runtime } = createPublishingContext();
  jest.spyOn(runtime.services.files, 'getByteCount').mockReturnValue(byteCount);
  const calculateSha256 = jest.spyOn(runtime.services.files, 'calculateSha256');
  const result = await uploadVideo(runtime, VIDEO.cutExport.videoPath, { signal: new AbortController().signal });
  return { result, calculateSha256 };
}

it('uploads a video of exactly 500 MB', async () => {
  const { result } = await uploadVideoOfSize(500_000_000);
  expect(result.status).toBe('succeeded');
});

it('refuses a larger video without reading it', async () => {
  const { result, calculateSha256 } = await uploadVideoOfSize(500_000_001);
  expect(result.error.userMessage).toMatch('up to 500 MB');
  expect(calculateSha256).not.toHaveBeenCalled();
});
