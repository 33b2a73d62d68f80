import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../apps/mobile/test/pressButton.ts';

/** Records a memo of 20 seconds from Today, and waits for its transcript. */
export async function recordMemo(device, spokenText) {
  device.audio.setSpokenText(spokenText);
  await pressButton('Record an idea');
  await waitFor(() => expect(device.audio.recorderStatus).toBe('recording'));
  device.audio.emitProgress(20_000);
  await screen.findByText('0:20');
  await pressButton('Stop recording');
  await screen.findByLabelText('Transcript');
}
