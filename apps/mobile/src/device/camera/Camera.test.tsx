import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from './Camera.tsx';

const mockRecordAsync = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: ({ ref }) => {
    require('react').useImperativeHandle(ref, () => ({ recordAsync: mockRecordAsync }));
    return null;
  },
}));

async function recordVideo(maxDurationMs) {
  const cameraRef = createRef();
  await render(<Camera ref={cameraRef} facing="front" />);
  return cameraRef.current.recordVideo(maxDurationMs);
}

it('records H.264 with the limit in seconds', async () => {
  mockRecordAsync.mockResolvedValue({ uri: 'file:///take.mov' });
  await recordVideo(90_000);
  expect(mockRecordAsync).toHaveBeenCalledWith({ codec: 'avc1', maxDuration: 90 });
});

it('rejects when the recording gives no file', async () => {
  mockRecordAsync.mockResolvedValue(undefined);
  await expect(recordVideo(90_000)).rejects.toThrow('without a file');
});
