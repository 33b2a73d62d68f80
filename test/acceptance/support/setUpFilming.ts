import { act, screen } from '@testing-library/react-native';
import { DEFAULT_TELEPROMPTER_SETTINGS } from '../../../apps/mobile/src/domain/teleprompterSettings.ts';
import { createTestRuntime } from '../../../apps/mobile/test/createTestRuntime.ts';
import { pressButton } from '../../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../../apps/mobile/test/renderApp.tsx';
import { buildScriptedIdea, SAMPLE_BEATS } from '../../../dev/fakes/records/buildScript.ts';

const COUNTDOWN_SECONDS = 3;
const WORD_DURATION_MS = 250;
const PAUSE_DURATION_MS = 1000;
/** In fake time, which each poll advances. */
export const MEDIA_TASK_TIMEOUT = { timeout: 120_000 };

export const BEAT_TEXTS = SAMPLE_BEATS.map(({ spokenText }) => spokenText);

export const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

export async function startRecording() {
  await pressButton('Start recording');
  for (let second = 0; second < COUNTDOWN_SECONDS; second += 1) await advanceTime(1000);
}

/** The next take says `phrases`, with a pause after each. */
function setTakeSpeech({ audio, composition }, phrases) {
  const words = [];
  const speechRanges = [];
  let timeMs = 0;
  for (const phrase of phrases) {
    const startMs = timeMs;
    for (const text of phrase.split(' ')) {
      words.push({ text, startMs: timeMs, endMs: timeMs + WORD_DURATION_MS });
      timeMs += WORD_DURATION_MS;
    }
    speechRanges.push({ startMs, endMs: timeMs });
    timeMs += PAUSE_DURATION_MS;
  }
  audio.transcriptionResult = { status: 'transcribed', words };
  composition.speechRanges = speechRanges;
  composition.videoMetadata = { ...composition.videoMetadata, durationMs: timeMs };
}

/** The fake has one sound for all files. This makes each take keep the one that it had when it was first read. */
function retainTakeSounds({ composition, services }) {
  const soundsByUri = new Map();
  const { extractAudio } = services.mediaReader;
  services.mediaReader.extractAudio = (sourceUri, ...parameters) => {
    const { speechRanges, videoMetadata } = composition;
    if (!soundsByUri.has(sourceUri)) soundsByUri.set(sourceUri, { speechRanges, videoMetadata });
    Object.assign(composition, soundsByUri.get(sourceUri));
    return extractAudio(sourceUri, ...parameters);
  };
}

/**
 * Opens the teleprompter of a signed-out user: filming and editing need no server. Call `jest.useFakeTimers` once for
 * the test file, because resetting the timers would stop Reanimated's frame loop.
 */
export async function setUpFilming({ beatCount = SAMPLE_BEATS.length, settings } = {}) {
  const { idea, script } = buildScriptedIdea();
  script.currentVersion.beats.length = beatCount;
  const teleprompterSettings = { ...DEFAULT_TELEPROMPTER_SETTINGS, ...settings };
  const context = createTestRuntime({ seed: { ideas: [idea], teleprompterSettings } });
  retainTakeSounds(context.device);
  const reference = { ideaId: idea.id, scriptId: script.id };
  await renderApp(context.runtime, 'Teleprompter', reference);

  async function filmTake(phrases) {
    setTakeSpeech(context.device, phrases);
    await startRecording();
    await pressButton('Stop recording');
  }

  return { ...context, reference, filmTake, readIdea: () => context.store.getState().ideas.get(idea.id) };
}

export const findTakeRow = (name) => screen.findByRole('radio', { name }, MEDIA_TASK_TIMEOUT);

export const waitForCut = () => screen.findByRole('button', { name: 'Export' }, MEDIA_TASK_TIMEOUT);
