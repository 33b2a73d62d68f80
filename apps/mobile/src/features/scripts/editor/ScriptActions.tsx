import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { formatCount } from '../../../domain/formatCount.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { selectScript } from '../../../store/scriptSelectors.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { useScriptEditor } from './useScriptEditor.ts';

export function ScriptActions(): ReactNode {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const { reference } = useScriptEditor();
  const previousVersionCount = useAppState((state) => selectScript(state, reference)?.previousVersions.length ?? 0);

  async function copyScript(): Promise<void> {
    const beats = selectScript(store.getState(), reference)?.currentVersion.beats ?? [];
    await services.clipboard.copyText(beats.map((beat) => beat.spokenText).join('\n\n'));
    toast.success('Script copied');
  }

  return (
    <GroupedList>
      <ListRow
        icon={HistoryIcon}
        title="Version history"
        value={formatCount(previousVersionCount + 1, 'version')}
        onPress={() => navigation.navigate('ScriptHistory', reference)}
      />
      <ListRow icon={Copy} title="Copy script" hasChevron={false} onPress={copyScript} />
    </GroupedList>
  );
}
