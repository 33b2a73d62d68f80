import { buildScriptedIdea, buildScriptVersion } from '../../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../../test/createTestRuntime.ts';
import { applyRewrite } from '../../../domain/scriptVersions.ts';
import { updateScript } from '../../../operations/scripts/updateScript.ts';
import { selectScript } from '../../../store/scriptSelectors.ts';
import { selectActiveBrand } from '../../../store/selectors.ts';
import { createScriptEditor } from './createScriptEditor.ts';

function setUpEditor() {
  const { idea, script } = buildScriptedIdea();
  const { runtime, store } = createTestRuntime({ seed: { ideas: [idea] } });
  const editor = createScriptEditor(runtime, { ideaId: idea.id, scriptId: script.id });
  editor.trackVersionChanges();
  const getScript = () => selectScript(store.getState(), editor.reference);
  const listBeatIds = () => getScript().currentVersion.beats.map(({ id }) => id);

  function typeInFirstBeat(...texts) {
    const [beatId] = listBeatIds();
    editor.startEditSession(beatId);
    for (const spokenText of texts) editor.editBeat(beatId, { spokenText });
  }
  const listSignals = () => selectActiveBrand(store.getState()).voiceSignals;
  return { runtime, editor, script, getScript, listBeatIds, listSignals, typeInFirstBeat };
}

it('records one voice signal for each edit session', () => {
  const { typeInFirstBeat, listSignals } = setUpEditor();
  typeInFirstBeat('G', 'Go');
  typeInFirstBeat('Go!', 'Go!!');
  expect(listSignals()).toMatchObject(Array(2).fill({ kind: 'edit', tone: 'teacher' }));
});

it('undoes a whole edit session in one step', () => {
  const { editor, typeInFirstBeat, getScript } = setUpEditor();
  typeInFirstBeat('G', 'Go');
  typeInFirstBeat('Go!', 'Go!!');
  editor.undoChange();
  expect(getScript().currentVersion.beats[0].spokenText).toBe('Go');
});

it('removes the voice signal of an undone edit', () => {
  const { editor, typeInFirstBeat, listSignals } = setUpEditor();
  typeInFirstBeat('Go');
  editor.undoChange();
  expect(listSignals()).toEqual([]);
});

it('returns to the original script when every change is undone', () => {
  const { editor, script, typeInFirstBeat, getScript, listBeatIds } = setUpEditor();
  typeInFirstBeat('Go');
  editor.addBeat();
  editor.moveBeat(0, 3);
  editor.deleteBeat(listBeatIds()[4]);
  for (let stepCount = 0; stepCount < 4; stepCount += 1) editor.undoChange();
  expect(getScript()).toEqual(script);
});

it('undoes a rewrite without losing it', () => {
  const { runtime, editor, script, getScript } = setUpEditor();
  const version = buildScriptVersion({ origin: 'revoice', tone: 'hype' });
  updateScript(runtime, editor.reference, (draft) =>
    applyRewrite(draft, { version, baseBeats: script.currentVersion.beats }, []),
  );
  editor.undoChange();
  expect(getScript()).toEqual({ ...script, previousVersions: [version] });
});

it('adds a beat after the active one', () => {
  const { editor, getScript, listBeatIds } = setUpEditor();
  editor.startEditSession(listBeatIds()[1]);
  editor.addBeat();
  expect(getScript().currentVersion.beats.findIndex((beat) => beat.spokenText === '')).toBe(2);
});

it('adds no beat beyond the thirtieth', () => {
  const { editor, listBeatIds } = setUpEditor();
  for (let attemptCount = 0; attemptCount < 30; attemptCount += 1) editor.addBeat();
  expect(listBeatIds()).toHaveLength(30);
});

it('does not delete the only beat', () => {
  const { editor, listBeatIds } = setUpEditor();
  for (const beatId of listBeatIds()) editor.deleteBeat(beatId);
  expect(listBeatIds()).toHaveLength(1);
});
