import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { EmptyState } from '../design-system/EmptyState.tsx';
import { NavigationBar } from '../design-system/NavigationBar.tsx';
import { Screen } from '../design-system/Screen.tsx';

/** Replaces a screen whose record was deleted from another screen of the stack. */
export function DeletedRecordNotice({ noun }: { noun: 'idea' | 'script' | 'take' | 'cut' }): ReactNode {
  return (
    <Screen header={<NavigationBar />}>
      <EmptyState
        icon={Trash}
        title={`This ${noun} was deleted`}
        message={'Anything you saved to Photos\nor posted stays.'}
      />
    </Screen>
  );
}
