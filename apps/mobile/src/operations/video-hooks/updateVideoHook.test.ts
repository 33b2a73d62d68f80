import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildVideoHook } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import { MAX_VOICE_SIGNAL_COUNT } from '../generation/voiceSignals.ts';
import { editVideoHook, setVideoHookState } from './updateVideoHook.ts';

function setUpVideoHook() {
  const videoHook = buildVideoHook({ state: 'new', type: 'stat', text: 'Do ten reps.' });
  const idea = buildIdea({ videoHooks: [videoHook] });
  const { runtime, store } = createTestRuntime({ seed: { ideas: [idea] } });
  const reference = { ideaId: idea.id, videoHookId: videoHook.id };
  return {
    setState: (state) => setVideoHookState(runtime, reference, state),
    editText: (text) => editVideoHook(runtime, reference, text),
    listSignals: () => selectActiveBrand(store.getState()).voiceSignals,
  };
}

it('records a skip as a voice signal', () => {
  const { setState, listSignals } = setUpVideoHook();
  setState('skipped');
  expect(listSignals()).toMatchObject([{ kind: 'skip', videoHookType: 'stat' }]);
});

it('replaces the skip signal when a skipped video hook is kept', () => {
  const { setState, listSignals } = setUpVideoHook();
  setState('skipped');
  setState('kept');
  expect(listSignals()).toMatchObject([{ kind: 'keep' }]);
});

it('removes only the signal of the decision on undo', () => {
  const { setState, editText, listSignals } = setUpVideoHook();
  editText('Do five reps.');
  setState('kept');
  setState('new');
  expect(listSignals()).toMatchObject([{ kind: 'edit' }]);
});

it('records no signal for an edit that changes only white space', () => {
  const { editText, listSignals } = setUpVideoHook();
  editText(' Do ten  reps. ');
  expect(listSignals()).toEqual([]);
});

it('limits the number of stored signals', () => {
  const { editText, listSignals } = setUpVideoHook();
  for (let index = 0; index <= MAX_VOICE_SIGNAL_COUNT; index += 1) editText(String(index));
  expect(listSignals()).toHaveLength(MAX_VOICE_SIGNAL_COUNT);
});
