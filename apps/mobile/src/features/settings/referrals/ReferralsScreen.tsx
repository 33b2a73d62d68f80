import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { Button } from '../../../design-system/Button.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { radii } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Skeleton } from '../../../design-system/Skeleton.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { hasActiveSession } from '../../../domain/account.ts';
import { requireSession } from '../../../operations/account/requireSession.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { ReferralCodeCard } from './ReferralCodeCard.tsx';
import { ReferralCodeForm } from './ReferralCodeForm.tsx';
import { useReferral } from './useReferral.ts';

function ReferralContent(): ReactNode {
  const runtime = useRuntime();
  const isSignedIn = useAppState(({ account }) => hasActiveSession(account));
  const { referral, isLoading, loadReferral } = useReferral();

  if (referral) {
    return (
      <>
        <ReferralCodeCard referral={referral} />
        {referral.hasEnteredCode ? (
          <StatusBanner severity="success" icon={CircleCheck} title="Your friend’s invite is counted." />
        ) : (
          <ReferralCodeForm />
        )}
      </>
    );
  }
  if (!isSignedIn) {
    return (
      <EmptyState icon={Gift} title="Get your code" message="Sign in to share it, or to enter a friend’s.">
        <Button label="Sign in" variant="inverse" size="small" onPress={() => requireSession(runtime)} />
      </EmptyState>
    );
  }
  if (isLoading) return <Skeleton height={244} borderRadius={radii.sheet} />;
  return (
    <EmptyState icon={CloudOff} title="Your code didn’t load" message="Check your connection and try again.">
      <Button label="Try again" variant="inverse" size="small" onPress={loadReferral} />
    </EmptyState>
  );
}

export function ReferralsScreen(): ReactNode {
  return (
    <Screen header={<NavigationBar />}>
      <Title>Invite friends</Title>
      <ReferralContent />
    </Screen>
  );
}
