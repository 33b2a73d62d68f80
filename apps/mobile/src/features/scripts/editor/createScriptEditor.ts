import { MAX_BEAT_COUNT } from '@creator/contracts/limits';
import type { BeatText } from '@creator/contracts/scripts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Beat, ScriptReference, ScriptVersion } from '../../../domain/script.ts';
import type { AppRuntime } from '../../../operations/AppRuntime.ts';
import { recordVoiceSignal, removeVoiceSignal } from '../../../operations/generation/voiceSignals.ts';
import { restoreScriptVersion, saveBeats } from '../../../operations/scripts/updateScript.ts';
import { selectScript } from '../../../store/scriptSelectors.ts';

const MAX_UNDO_STEP_COUNT = 100;

/** What the script was before a change. A text edit has the id of its edit session, as its voice signal does. */
type UndoStep = { kind: 'edit'; id: string; beats: Beat[] } | { kind: 'versionChange'; versionId: string };

export type EditorState = {
  /** The beat that is being edited. */
  activeBeatId: string | null;
  undoSteps: UndoStep[];
};

/** Every change is saved at once. The editor itself holds only the active beat and the undo history. */
export type ScriptEditor = {
  reference: ScriptReference;
  stateStore: StoreApi<EditorState>;
  /** Text edits until the next call, or the next other change, are one undo step and one voice signal. */
  startEditSession: (beatId: string) => void;
  stopEditing: () => void;
  editBeat: (beatId: string, change: Partial<BeatText>) => void;
  /** Adds an empty beat after the active one, or last, and activates it. Returns false at the beat limit. */
  addBeat: () => boolean;
  deleteBeat: (beatId: string) => void;
  moveBeat: (fromIndex: number, toIndex: number) => void;
  undoChange: () => void;
  /** Makes rewrites and restores undoable, until the returned function is called. */
  trackVersionChanges: () => () => void;
};

export function createScriptEditor(runtime: AppRuntime, reference: ScriptReference): ScriptEditor {
  const { store, services } = runtime;
  const stateStore = createStore<EditorState>(() => ({ activeBeatId: null, undoSteps: [] }));
  let editSessionId = services.generateUuid();
  let isWriting = false;

  const getVersion = (state = store.getState()): ScriptVersion | undefined =>
    selectScript(state, reference)?.currentVersion;
  const getBeats = (): Beat[] => getVersion()?.beats ?? [];

  /** An edit or undo can change the current version too, which is not a step of its own. */
  function writeUntracked(writeScript: () => void): void {
    isWriting = true;
    try {
      writeScript();
    } finally {
      isWriting = false;
    }
  }

  function pushUndoStep(step: UndoStep): void {
    stateStore.setState(({ undoSteps }) => ({ undoSteps: [...undoSteps, step].slice(-MAX_UNDO_STEP_COUNT) }));
  }

  function changeStructure(beats: Beat[]): void {
    const previousBeats = getBeats();
    writeUntracked(() => saveBeats(runtime, reference, beats));
    pushUndoStep({ kind: 'edit', id: services.generateUuid(), beats: previousBeats });
    editSessionId = services.generateUuid();
  }

  const stopEditing = (): void => stateStore.setState({ activeBeatId: null });

  return {
    reference,
    stateStore,
    stopEditing,

    startEditSession: (beatId) => {
      editSessionId = services.generateUuid();
      stateStore.setState({ activeBeatId: beatId });
    },

    editBeat: (beatId, change) => {
      const version = getVersion();
      if (!version) return;
      const beats = version.beats.map((beat) => (beat.id === beatId ? { ...beat, ...change } : beat));
      writeUntracked(() => saveBeats(runtime, reference, beats));

      const lastStep = stateStore.getState().undoSteps.at(-1);
      if (lastStep?.kind === 'edit' && lastStep.id === editSessionId) return;
      pushUndoStep({ kind: 'edit', id: editSessionId, beats: version.beats });
      recordVoiceSignal(runtime, {
        id: editSessionId,
        kind: 'edit',
        ideaId: reference.ideaId,
        targetId: beatId,
        videoHookType: null,
        tone: version.tone,
      });
    },

    addBeat: () => {
      const beats = [...getBeats()];
      if (beats.length >= MAX_BEAT_COUNT) return false;
      const activeIndex = beats.findIndex(({ id }) => id === stateStore.getState().activeBeatId);
      const beat = { id: services.generateUuid(), cueText: '', spokenText: '', overlayText: '' };
      beats.splice(activeIndex === -1 ? beats.length : activeIndex + 1, 0, beat);
      changeStructure(beats);
      stateStore.setState({ activeBeatId: beat.id });
      return true;
    },

    deleteBeat: (beatId) => {
      const beats = getBeats().filter(({ id }) => id !== beatId);
      if (beats.length === 0) return;
      changeStructure(beats);
      stopEditing();
    },

    moveBeat: (fromIndex, toIndex) => {
      const beats = [...getBeats()];
      if (toIndex === fromIndex || toIndex < 0 || toIndex >= beats.length) return;
      const movedBeats = beats.splice(fromIndex, 1);
      beats.splice(toIndex, 0, ...movedBeats);
      changeStructure(beats);
    },

    undoChange: () => {
      const { undoSteps } = stateStore.getState();
      const step = undoSteps.at(-1);
      if (!step) return;
      if (step.kind === 'edit') {
        writeUntracked(() => saveBeats(runtime, reference, step.beats));
        removeVoiceSignal(runtime, reference.ideaId, step.id);
      } else {
        writeUntracked(() => restoreScriptVersion(runtime, reference, step.versionId));
      }
      stateStore.setState({ undoSteps: undoSteps.slice(0, -1) });
    },

    trackVersionChanges: () =>
      store.subscribe((state, previousState) => {
        const versionId = getVersion(previousState)?.id;
        if (isWriting || versionId === undefined || versionId === getVersion(state)?.id) return;
        pushUndoStep({ kind: 'versionChange', versionId });
        stopEditing();
      }),
  };
}
