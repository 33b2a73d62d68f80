import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { LinkedAccountList } from '../../components/LinkedAccountList.tsx';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { ListRow } from '../../design-system/ListRow.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { hasActiveSession } from '../../domain/account.ts';
import { requireSession } from '../../operations/account/requireSession.ts';
import { signOut } from '../../operations/account/signOut.ts';
import { describeSignOutEffect } from '../../operations/publishing/describeSignOutEffect.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { PlanCard } from './PlanCard.tsx';

export function SettingsScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isSignedIn = useAppState((state) => hasActiveSession(state.account));

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await runtime.services.dialogs.confirmAction({
      title: 'Sign out?',
      message:
        describeSignOutEffect(runtime.store.getState(), runtime.services.clock.getCurrentTime()) ??
        'Your library stays on this phone.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut(runtime);
  }

  return (
    <Screen header={<LargeTitleHeader title="Settings" />}>
      <PlanCard />
      <LinkedAccountList />
      <GroupedList>
        <ListRow icon={AudioLines} title="Your voice" onPress={() => navigation.navigate('Voice')} />
        {isSignedIn ? (
          <ListRow icon={LogOut} title="Sign out" onPress={confirmSignOut} />
        ) : (
          <ListRow icon={LogIn} title="Sign in" onPress={() => requireSession(runtime)} />
        )}
      </GroupedList>
    </Screen>
  );
}
