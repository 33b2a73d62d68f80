import { uploadFile } from './uploadFile.ts';

const mockFile = { exists: true, upload: jest.fn() };
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

const request = {
  fileUri: 'file:///video.mp4',
  uploadUrl: 'http://api.test/upload',
  signal: new AbortController().signal,
};

beforeEach(() => {
  mockFile.exists = true;
  mockFile.upload.mockReset().mockResolvedValue({ status: 200, body: '{}' });
});

it('sends the file as the body of a PUT in a background session', async () => {
  await uploadFile(request);
  expect(mockFile.upload).toHaveBeenCalledWith(
    request.uploadUrl,
    expect.objectContaining({ httpMethod: 'PUT', sessionType: 'background' }),
  );
});

it.each([
  [{ bytesSent: 25, totalBytes: 100 }, 0.25],
  [{ bytesSent: 25, totalBytes: -1 }, 0],
])('reports %j as progress %d', async (event, expectedProgress) => {
  const onProgress = jest.fn();
  await uploadFile({ ...request, onProgress });
  mockFile.upload.mock.lastCall[1].onProgress(event);
  expect(onProgress).toHaveBeenCalledWith(expectedProgress);
});

it('reports a lost connection as interrupted', async () => {
  mockFile.upload.mockRejectedValue(new Error('The network connection was lost'));
  expect(await uploadFile(request)).toEqual({ status: 'interrupted' });
});

it('rejects when the file is missing', async () => {
  mockFile.exists = false;
  await expect(uploadFile(request)).rejects.toThrow('fileUri does not name an existing file');
});
