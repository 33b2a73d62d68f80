import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrand, buildBrands, buildPostSlot, buildProfile } from '../../../../../dev/fakes/records/buildBrand.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { createCaptureDraft } from '../../domain/captureDraft.ts';
import { findPostSlot } from '../../domain/weekPlan.ts';
import { startCapture } from '../../operations/capture/startCapture.ts';
import { startMemoRecording } from '../../operations/capture/startMemoRecording.ts';
import { selectActiveBrand } from '../../store/selectors.ts';

const SPOKEN_TEXT = 'Um, skip the mat and load the bar.';
const TYPED_DRAFT = { ...createCaptureDraft(crypto.randomUUID(), null), text: 'Skip the mat' };
const USED_FREE_IDEAS = { ideaCount: 5, firstCutCount: 0 };

function createContext(seed) {
  const context = createTestRuntime({ seed });
  context.device.audio.setSpokenText(SPOKEN_TEXT);
  return context;
}

async function openCapture({ runtime }, options = { mode: 'voice' }) {
  const app = await renderApp(runtime);
  void startCapture(runtime, options);
  return app;
}

const waitForRecorder = ({ device }, status) => waitFor(() => expect(device.audio.recorderStatus).toBe(status));
const waitForRoute = ({ runtime }, name) => waitFor(() => expect(runtime.navigation.getCurrentRoute().name).toBe(name));
const listIdeas = ({ store }) => [...store.getState().ideas.values()];

async function saveIdea(context) {
  await pressButton('Save idea');
  await waitForRoute(context, 'IdeaDetail');
}

async function startRecording(context) {
  const app = await openCapture(context);
  await waitForRecorder(context, 'recording');
  context.device.audio.emitProgress(20_000);
  await screen.findByText('0:20');
  return app;
}

async function recordMemo(context) {
  const app = await startRecording(context);
  await pressButton('Stop recording');
  await screen.findByLabelText('Transcript');
  return app;
}

describe('after a crash during the recording', () => {
  async function restartDuringRecording() {
    const { runtime, store, device } = createContext();
    startMemoRecording(runtime, null, jest.fn());
    await waitFor(() => expect(store.getState().captureDraft).not.toBeNull());
    return createTestRuntime({ disk: device.disk });
  }

  async function openUnreadableRecording() {
    const context = await restartDuringRecording();
    context.device.composition.videoMetadata.durationMs = 0;
    await renderApp(context.runtime);
    await waitFor(() => expect(context.store.getState().captureDraft.recording.isUnreadable).toBe(true));
    void startCapture(context.runtime, { mode: 'voice' });
    return context;
  }

  it('transcribes the memo as an interrupted one', async () => {
    const context = await restartDuringRecording();
    context.device.audio.setSpokenText(SPOKEN_TEXT);
    await openCapture(context);
    expect(await screen.findByDisplayValue(SPOKEN_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Recording was interrupted')).toBeOnTheScreen();
  });

  it('says that an unreadable memo was not recovered', async () => {
    await openUnreadableRecording();
    expect(await screen.findByText('Couldn’t recover your last memo')).toBeOnTheScreen();
  });

  it('removes that message when a new recording starts', async () => {
    const context = await openUnreadableRecording();
    await pressButton('Start recording');
    await waitForRecorder(context, 'recording');
    await waitFor(() => expect(screen.queryByText('Couldn’t recover your last memo')).toBeNull());
  });
});

describe('recording', () => {
  it('saves the edited transcript with its memo', async () => {
    const context = createContext();
    await recordMemo(context);
    await fireEvent.changeText(screen.getByDisplayValue(SPOKEN_TEXT), 'Um, skip the mat and load the barbell.');
    await saveIdea(context);
    expect(listIdeas(context)).toMatchObject([
      {
        title: 'Skip the mat and load the barbell',
        transcript: 'Um, skip the mat and load the barbell.',
        memo: { durationMs: 20_000 },
      },
    ]);
  });

  it('pauses and resumes', async () => {
    const context = createContext();
    await startRecording(context);
    await pressButton('Pause recording');
    await waitForRecorder(context, 'paused');
    await pressButton('Resume recording');
    await waitForRecorder(context, 'recording');
  });

  it.each([
    ['during the recording', startRecording],
    ['after the recording', recordMemo],
  ])('starts from zero after Redo %s', async (_description, arrangeScreen) => {
    const context = createContext();
    await arrangeScreen(context);
    await pressButton('Redo');
    await screen.findByText('0:00');
    await waitForRecorder(context, 'recording');
    expect([...context.device.disk.files.keys()]).toEqual([context.store.getState().captureDraft.recording.audioPath]);
  });

  it('keeps the recording when the user cancels closing', async () => {
    const context = createContext();
    await startRecording(context);
    await pressButton('Close');
    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });

  it('keeps a draft when the user closes during the recording', async () => {
    const context = createContext();
    context.device.system.dialogAnswers.menuLabel = 'Keep as a draft';
    await startRecording(context);
    await pressButton('Close');
    await waitForRoute(context, 'Today');
    expect(context.store.getState().captureDraft.memo.durationMs).toBe(20_000);
  });

  it('transcribes a memo after a restart during its transcription', async () => {
    const context = createContext();
    context.runtime.services.speechTranscriber.transcribeFile = () => new Promise(jest.fn());
    const { unmount } = await startRecording(context);
    await pressButton('Stop recording');
    await screen.findByText('Writing down what you said…');
    await unmount();

    const restartedContext = createTestRuntime({ disk: context.device.disk });
    restartedContext.device.audio.setSpokenText(SPOKEN_TEXT);
    await openCapture(restartedContext);
    expect(await screen.findByDisplayValue(SPOKEN_TEXT)).toBeOnTheScreen();
  });

  it('starts after the user discards an earlier draft', async () => {
    const context = createContext({ captureDraft: TYPED_DRAFT });
    await openCapture(context);
    await pressButton('Start new');
    await waitForRecorder(context, 'recording');
    expect(context.store.getState().captureDraft.text).toBe('');
  });

  it('says that the disk is full instead of recording', async () => {
    const context = createContext();
    context.device.disk.availableByteCount = 1_000_000;
    await openCapture(context);
    expect(await screen.findByText('Your iPhone is out of space')).toBeOnTheScreen();
  });

  it.each([
    ['microphone', 'Your mic is off'],
    ['speechRecognition', 'Speech recognition is off'],
  ])('links to Settings without the %s permission', async (permissionKind, expectedTitle) => {
    const context = createContext();
    context.device.system.permissionStatuses[permissionKind] = 'denied';
    await openCapture(context);
    await screen.findByText(expectedTitle);
    await pressButton('Enable in Settings');
    expect(context.device.system.openedUrls).toEqual(['app-settings:']);
  });
});

describe('a memo without a transcript', () => {
  it('is saved with typed text when the language is unsupported', async () => {
    const context = createContext();
    context.device.audio.transcriptionResult = { status: 'unavailable', reason: 'unsupportedLocale' };
    await recordMemo(context);
    await fireEvent.changeText(screen.getByPlaceholderText('Type your idea'), 'Skip the mat');
    await saveIdea(context);
    expect(listIdeas(context)).toMatchObject([{ transcript: 'Skip the mat', memo: { durationMs: 20_000 } }]);
  });

  it('is transcribed when the second download of the model succeeds', async () => {
    const context = createContext();
    Object.assign(context.device.audio, { speechModelStatus: 'downloadable', canDownloadSpeechModel: false });
    await recordMemo(context);
    await pressButton('Download');
    await screen.findByText('Couldn’t download');
    context.device.audio.canDownloadSpeechModel = true;
    await pressButton('Try again');
    expect(await screen.findByDisplayValue(SPOKEN_TEXT)).toBeOnTheScreen();
  });

  it('is transcribed on returning from Settings with speech recognition on', async () => {
    const context = createContext();
    context.device.audio.transcriptionResult = { status: 'unavailable', reason: 'permissionDenied' };
    await recordMemo(context);
    await pressButton('Settings');
    context.device.system.isInForeground.setValue(false);
    context.device.audio.setSpokenText(SPOKEN_TEXT);
    context.device.system.isInForeground.setValue(true);
    expect(await screen.findByDisplayValue(SPOKEN_TEXT)).toBeOnTheScreen();
  });

  it('cannot be saved with only the typed text while it is being transcribed', async () => {
    const context = createContext({ captureDraft: TYPED_DRAFT });
    context.runtime.services.speechTranscriber.transcribeFile = () => new Promise(jest.fn());
    await openCapture(context);
    await fireEvent.press(await screen.findByRole('tab', { name: 'Voice' }));
    await waitForRecorder(context, 'recording');
    context.device.audio.emitProgress(20_000);
    await pressButton('Stop recording');
    await screen.findByText('Writing down what you said…');
    expect(screen.getByRole('button', { name: 'Save idea' })).toBeDisabled();
  });

  it('is reported when no speech was heard', async () => {
    await recordMemo(createTestRuntime());
    expect(screen.getByText('We didn’t hear any words')).toBeOnTheScreen();
  });
});

describe('typing', () => {
  it('refuses text over the limit and keeps it', async () => {
    const context = createContext();
    await openCapture(context, { mode: 'text' });
    await fireEvent.changeText(await screen.findByLabelText('Your idea'), 'a'.repeat(10_001));
    await screen.findByText('That’s 1 character over the limit of 10,000.');
    expect(screen.getByRole('button', { name: 'Save idea' })).toBeDisabled();
    expect(context.store.getState().captureDraft.text).toHaveLength(10_001);
  });

  it('fills the week plan slot that it was started from', async () => {
    const postSlot = buildPostSlot();
    const context = createContext({
      brands: [buildBrand({ weekPlans: [{ startDate: '2027-01-18', postSlots: [postSlot] }] })],
    });
    context.device.system.clock.setCurrentTime('2027-01-20T09:00:00Z');
    await openCapture(context, { mode: 'text', postSlotId: postSlot.id });
    await fireEvent.changeText(await screen.findByLabelText('Your idea'), 'Skip the mat');
    await saveIdea(context);
    const { weekPlans } = selectActiveBrand(context.store.getState());
    expect(findPostSlot(weekPlans, postSlot.id).ideaId).toBe(listIdeas(context)[0].id);
  });
});

describe('a draft that is opened in the second brand', () => {
  it.each([
    ['studio', 'Ironworks Gym'],
    ['pro', 'Maya Lifts'],
  ])('is saved on %s to %s', async (tier, expectedBrandName) => {
    const brands = buildBrands(2);
    const profile = buildProfile({ activeBrandId: brands[1].id });
    const context = createContext({ brands, profile, account: buildAccount({ tier }), captureDraft: TYPED_DRAFT });
    await openCapture(context);
    await screen.findByText(`Saves to ${expectedBrandName}, on this phone`);
    await saveIdea(context);
    expect(context.store.getState().brands.get(listIdeas(context)[0].brandId).name).toBe(expectedBrandName);
  });
});

describe('the free limit', () => {
  it('counts a saved idea', async () => {
    const context = createContext();
    await recordMemo(context);
    await saveIdea(context);
    expect(context.store.getState().lifetimeCounts.ideaCount).toBe(1);
  });

  it('shows the paywall before recording a sixth idea', async () => {
    const context = createContext({ lifetimeCounts: USED_FREE_IDEAS });
    await openCapture(context);
    await waitForRoute(context, 'Paywall');
    expect(context.device.audio.recorderStatus).toBe('idle');
  });

  it('does not block a draft that was started earlier', async () => {
    const context = createContext({ lifetimeCounts: USED_FREE_IDEAS, captureDraft: TYPED_DRAFT });
    await openCapture(context);
    await saveIdea(context);
    expect(listIdeas(context)).toHaveLength(1);
  });
});
