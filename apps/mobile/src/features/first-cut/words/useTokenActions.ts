import { removeWord, restoreWord, setRangeRestored, type ClipWord } from '@creator/video-editing';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { IconComponent } from '../../../design-system/Icon.tsx';
import type { Action } from '../../../design-system/useActionRunner.ts';
import { runIdeaEdit } from '../../../operations/brands/runIdeaEdit.ts';
import { getTake } from '../../../operations/first-cut/findCut.ts';
import { startBeatReshoot } from '../../../operations/takes/startBeatReshoot.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { formatToggleLabel } from '../editor/removalStyles.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import type { RangeEntry } from '../timeline/rangeSelection.ts';
import type { TranscriptToken } from './buildTranscriptParagraphs.ts';

/** A longer text would be scaled down until it could not be read. */
const MAX_CAPTION_LENGTH = 40;

type TokenAction = { label: string; icon: IconComponent; run: Action };

/** What the user can do with a token. */
export function useTokenActions({ clip, clipIndex, word, entry }: TranscriptToken): TokenAction[] {
  const runtime = useRuntime();
  const { dialogs } = runtime.services;
  const { idea, cut, reference, wordsByTakeId, applyEdit, replaceClip } = useCutEditor();

  async function promptForCaption(defaultText: string, message: string): Promise<string | null> {
    const input = await dialogs.promptForText({ title: 'Edit caption', message, defaultText, confirmLabel: 'Save' });
    const text = input?.replace(/\s+/g, ' ').trim() ?? null;
    if (text === null || Array.from(text).length <= MAX_CAPTION_LENGTH) return text;
    return promptForCaption(text, `That’s too long for one word. Use ${MAX_CAPTION_LENGTH} characters or fewer.`);
  }

  async function editCaption(takeId: string, { wordIndex, text: currentText }: ClipWord): Promise<void> {
    const text = await promptForCaption(currentText, 'The sound stays as it is. Leave this empty to hide the word.');
    if (text === null || text === currentText) return;
    const otherEdits = cut.captionEdits.filter((edit) => edit.takeId !== takeId || edit.wordIndex !== wordIndex);
    applyEdit({ captionEdits: [...otherEdits, { takeId, wordIndex, text }] });
  }

  function buildRangeAction({ range, rangeIndex }: RangeEntry): TokenAction {
    return {
      label: formatToggleLabel(range),
      icon: range.isRestored ? Scissors : Undo2,
      run: () => replaceClip(clipIndex, setRangeRestored(clip, rangeIndex, !range.isRestored)),
    };
  }

  /** A beat that has been reshot leads to its versions, where it can also be filmed again. */
  function listReshootActions(takeId: string, { beatIndex }: ClipWord): TokenAction[] {
    const { reshootTarget } = getTake(idea, takeId);
    if (reshootTarget) {
      const params = { ideaId: idea.id, originalTakeId: reshootTarget.originalTakeId };
      return [{ label: 'Versions', icon: RefreshCcw, run: () => runtime.navigation.navigate('TakeBeats', params) }];
    }
    if (beatIndex === null) return [];
    const openCamera = (): void => startBeatReshoot(runtime, { ...reference, beatIndex });
    return [{ label: 'Reshoot', icon: RefreshCcw, run: () => runIdeaEdit(runtime, idea.id, openCamera) }];
  }

  const rangeActions = entry ? [buildRangeAction(entry)] : [];
  if (!word) return rangeActions;
  const takeWords = wordsByTakeId.get(clip.takeId) ?? [];
  if (!entry) {
    return [
      {
        label: 'Cut word',
        icon: Scissors,
        run: () => replaceClip(clipIndex, removeWord(clip, takeWords, word.wordIndex)),
      },
      {
        label: 'Edit caption',
        icon: Pencil,
        run: () => runIdeaEdit(runtime, idea.id, () => editCaption(clip.takeId, word)),
      },
      ...listReshootActions(clip.takeId, word),
    ];
  }
  const wordAction = {
    label: 'Restore word',
    icon: Undo2,
    run: () => replaceClip(clipIndex, restoreWord(clip, takeWords, word)),
  };
  if (entry.range.reason === 'manual') return [wordAction];
  return entry.range.reason === 'filler' ? rangeActions : [...rangeActions, wordAction];
}
