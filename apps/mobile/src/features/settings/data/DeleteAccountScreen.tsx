import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Server from 'lucide-react-native/icons/server';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { DeletionScreen, describeServerRecords } from '../../../components/DeletionScreen.tsx';
import { TIER_NAMES } from '../../../components/tierNames.ts';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
import { getLastKnownTier } from '../../../domain/account.ts';
import { deleteAccount, selectAccountServerRecords } from '../../../operations/account/deleteAccount.ts';
import type { DeletionOutcome } from '../../../operations/account/serverRecords.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';

export function DeleteAccountScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const state = useAppState((currentState) => currentState);
  const tier = getLastKnownTier(state.account);

  async function deleteAndClose(): Promise<DeletionOutcome> {
    const outcome = await deleteAccount(runtime);
    if (outcome === 'succeeded') {
      toast.success('Your account is deleted');
      navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true });
    }
    return outcome;
  }

  return (
    <DeletionScreen
      title="Delete your account?"
      message="Your library stays on this iPhone, and published posts stay up."
      effects={[
        { icon: UserRoundX, title: 'Your sign-in and invite code' },
        { icon: Server, title: 'Everything on our server', subtitle: 'Uploaded videos, post history and metrics' },
        ...describeServerRecords(selectAccountServerRecords(state, now)),
      ]}
      buttonLabel="Delete account"
      needsConnection
      onDelete={deleteAndClose}
    >
      {/* A subscription in billing retry has the free tier, and Apple can still charge for it. */}
      <StatusBanner
        severity={tier === 'free' ? 'neutral' : 'warning'}
        icon={CreditCard}
        title={tier === 'free' ? 'Subscriptions keep billing' : `${TIER_NAMES[tier]} keeps billing`}
        message="Apple charges you until you cancel in the App Store."
        action={{ label: 'Manage', onPress: runtime.services.purchases.openSubscriptionManagement }}
      />
    </DeletionScreen>
  );
}
