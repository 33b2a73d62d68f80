import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { ListRow } from '../../design-system/ListRow.tsx';
import { requireSession } from '../../operations/account/requireSession.ts';
import { signOut } from '../../operations/account/signOut.ts';
import { describeSignOutEffect } from '../../operations/publishing/describeSignOutEffect.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

export function AccountList(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { clock, configuration, dialogs, openUrl } = runtime.services;
  const hasAccount = useAppState(({ account }) => account !== null);

  async function confirmSignOut(): Promise<void> {
    const postEffect = describeSignOutEffect(runtime.store.getState(), clock.getCurrentTime());
    const isConfirmed = await dialogs.confirmAction({
      title: 'Sign out?',
      message: ['Your library stays on this iPhone.', postEffect].filter(Boolean).join('\n\n'),
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut(runtime);
  }

  return (
    <GroupedList title="Account and privacy">
      <ListRow icon={Database} title="Export or delete data" onPress={() => navigation.navigate('Data')} />
      <ListRow icon={ShieldCheck} title="Privacy policy" onPress={() => openUrl(configuration.privacyUrl)} />
      <ListRow icon={FileText} title="Terms of use" onPress={() => openUrl(configuration.termsUrl)} />
      {hasAccount ? (
        <ListRow icon={LogOut} title="Sign out" onPress={confirmSignOut} />
      ) : (
        <ListRow icon={LogIn} title="Sign in" onPress={() => requireSession(runtime)} />
      )}
    </GroupedList>
  );
}
