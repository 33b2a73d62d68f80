import type { Clip } from '@creator/video-editing';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { Button } from '../../../design-system/Button.tsx';
import { showUndoToast } from '../../../design-system/UndoToast.tsx';
import type { CutReference } from '../../../domain/cut.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import type { TrimSuggestion } from '../../../domain/insights/suggestTrim.ts';
import { requireTier } from '../../../operations/billing/requireTier.ts';
import { editCut, undoCutEdit } from '../../../operations/first-cut/editCut.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';

type TrimButtonProps = { reference: CutReference; trim: Extract<TrimSuggestion, { status: 'available' | 'applied' }> };

/** Applies the trim to the cut, and then leads to it. The export that was published is immutable. */
export function TrimButton({ reference, trim }: TrimButtonProps): ReactNode {
  const runtime = useRuntime();
  const { store, services } = runtime;
  const navigation = useNavigation();

  async function applyTrim(clips: Clip[]): Promise<void> {
    if (!(await requireTier(runtime, 'studio', 'watchTime'))) return;
    if (editCut(store, reference, { clips }) !== 'saved') return;
    services.playHaptic('success');
    showUndoToast('Your new cut is ready', () => undoCutEdit(store, reference));
  }

  if (trim.status === 'applied')
    return <Button label="Open the new cut" icon={Play} onPress={() => navigation.navigate('FirstCut', reference)} />;
  const secondCount = Math.max(1, Math.round(trim.trimmedMs / 1000));
  return (
    <Button
      label={`Trim ${formatCount(secondCount, 'second')}`}
      icon={Scissors}
      onPress={() => applyTrim(trim.clips)}
    />
  );
}
