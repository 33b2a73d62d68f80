import { buildFilmedIdea } from '../../../../../dev/fakes/records/buildTake.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { deleteTake } from './deleteTake.ts';
import { transcribeTake } from './transcribeTake.ts';

function setUpTake() {
  const { idea, take } = buildFilmedIdea();
  const { runtime, device } = createTestRuntime({ seed: { ideas: [idea] } });
  device.audio.setSpokenText('Stop stretching before you lift.');
  return {
    device,
    transcribeFile: jest.spyOn(runtime.services.speechTranscriber, 'transcribeFile'),
    runTranscription: () => transcribeTake(runtime, idea, take),
    runDeletion: () => deleteTake(runtime, idea, take),
  };
}

it('runs the recognizer once for concurrent and later requests', async () => {
  const { transcribeFile, runTranscription } = setUpTake();
  await Promise.all([runTranscription(), runTranscription()]);
  await runTranscription();
  expect(transcribeFile).toHaveBeenCalledTimes(1);
});

it('tries again after recognition was unavailable', async () => {
  const { transcribeFile, runTranscription } = setUpTake();
  transcribeFile.mockResolvedValueOnce({ status: 'unavailable', reason: 'permissionDenied' });
  await runTranscription();
  expect((await runTranscription()).transcriptStatus).toBe('transcribed');
});

it('transcribes again when the saved words are gone', async () => {
  const { device, runTranscription } = setUpTake();
  await runTranscription();
  device.disk.files.clear();
  expect((await runTranscription()).words).toHaveLength(5);
});

it('leaves no file when the take is deleted afterwards', async () => {
  const { device, runTranscription, runDeletion } = setUpTake();
  await runTranscription();
  await runDeletion();
  expect(device.disk.files.size).toBe(0);
});

it('leaves no file when the take is deleted meanwhile', async () => {
  const { device, runTranscription, runDeletion } = setUpTake();
  await Promise.all([runTranscription(), runDeletion()]);
  expect(device.disk.files.size).toBe(0);
});
