import { fileStorage } from './fileStorage.ts';

const mockHandle = { writeBytes: jest.fn(), close: jest.fn() };
const mockFile = {
  exists: true,
  parentDirectory: { create: jest.fn() },
  create: jest.fn(),
  open: jest.fn(() => mockHandle),
};
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile), FileMode: { Append: 'wa' }, Paths: {} }));

const appendByte = () => fileStorage.appendBytes('cache/output.wav', new Uint8Array([1]));

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.exists = true;
});

describe('appendBytes', () => {
  it('opens the file in append mode', async () => {
    await appendByte();
    expect(mockFile.open).toHaveBeenCalledWith('wa');
  });

  it('creates a missing file', async () => {
    mockFile.exists = false;
    await appendByte();
    expect(mockFile.create).toHaveBeenCalled();
  });

  it('rejects and closes the file when the disk is full', async () => {
    mockHandle.writeBytes.mockRejectedValueOnce(new Error('No space left on device'));
    await expect(appendByte()).rejects.toThrow('No space left on device');
    expect(mockHandle.close).toHaveBeenCalled();
  });
});
