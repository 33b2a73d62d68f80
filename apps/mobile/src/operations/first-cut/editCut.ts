import { isEverythingRemoved } from '@creator/video-editing';
import { createStore } from 'zustand/vanilla';
import { areCutEditsEqual, copyCutEdit, type CutEdit, type CutReference } from '../../domain/cut.ts';
import type { AppStore } from '../../store/createAppStore.ts';
import { findCut, type IdeaCut } from './findCut.ts';

const MAX_UNDO_COUNT = 100;

/** The earlier edits of each open cut, oldest first, by cut id. The editing screens share it. It is not persisted. */
export const undoHistoryStore = createStore<Partial<Record<string, CutEdit[]>>>(() => ({}));

function saveEdit(store: AppStore, { idea, cut }: IdeaCut, changes: Partial<CutEdit>): void {
  store.updateRecord('ideas', idea.id, (draft) => {
    draft.cuts = idea.cuts.map((candidate) => (candidate === cut ? { ...cut, ...changes } : candidate));
  });
  const { style, bottomOffset } = changes.captionSettings ?? cut.captionSettings;
  if (style === cut.captionSettings.style && bottomOffset === cut.captionSettings.bottomOffset) return;
  store.updateRecord('brands', idea.brandId, (brand) => {
    brand.captionSettings = { style, bottomOffset };
  });
}

/** Saves `changes` as one undo step. Changed caption settings also become the brand's default. */
export function editCut(
  store: AppStore,
  reference: CutReference,
  changes: Partial<CutEdit>,
): 'saved' | 'unchanged' | 'wouldBeEmpty' {
  const ideaCut = findCut(store.getState(), reference);
  if (!ideaCut || areCutEditsEqual(ideaCut.cut, { ...ideaCut.cut, ...changes })) return 'unchanged';
  if (changes.clips && isEverythingRemoved(changes.clips)) return 'wouldBeEmpty';
  saveEdit(store, ideaCut, changes);
  const history = undoHistoryStore.getState()[reference.cutId] ?? [];
  undoHistoryStore.setState({ [reference.cutId]: [...history, copyCutEdit(ideaCut.cut)].slice(-MAX_UNDO_COUNT) });
  return 'saved';
}

export function undoCutEdit(store: AppStore, reference: CutReference): void {
  const ideaCut = findCut(store.getState(), reference);
  const history = undoHistoryStore.getState()[reference.cutId] ?? [];
  const previousEdit = history.at(-1);
  if (!ideaCut || !previousEdit) return;
  // The current analyses cover every earlier edit, and keeping them spares the screens from reading the files again.
  saveEdit(store, ideaCut, { ...previousEdit, takeAnalyses: ideaCut.cut.takeAnalyses });
  undoHistoryStore.setState({ [reference.cutId]: history.slice(0, -1) });
}

export function clearUndoHistory(cutId: string): void {
  undoHistoryStore.setState({ [cutId]: undefined });
}
