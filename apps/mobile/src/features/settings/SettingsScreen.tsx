import { useScrollToTop } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import { useRef, type ReactNode } from 'react';
import { LinkedAccountList } from '../../components/LinkedAccountList.tsx';
import { UnconfirmedPlanBanner } from '../../components/UnconfirmedPlanBanner.tsx';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import type { ScrollViewHandle } from '../../design-system/ScreenBody.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { requireSession } from '../../operations/account/requireSession.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { AccountList } from './AccountList.tsx';
import { BrandsRow } from './BrandsRow.tsx';
import { UnreadableRecordsBanner } from './data/UnreadableRecordsBanner.tsx';
import { PlanCard } from './PlanCard.tsx';
import { PreferenceList } from './PreferenceList.tsx';
import { ProfileList } from './profile/ProfileList.tsx';
import { ReferralRow } from './referrals/ReferralRow.tsx';

export function SettingsScreen(): ReactNode {
  const runtime = useRuntime();
  const isSessionExpired = useAppState(({ account }) => account?.isSessionExpired ?? false);
  const scrollViewRef = useRef<ScrollViewHandle>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen header={<LargeTitleHeader title="Settings" />} scrollViewRef={scrollViewRef}>
      <UnreadableRecordsBanner />
      {isSessionExpired ? (
        <StatusBanner
          severity="warning"
          icon={LogIn}
          title="Your sign-in expired"
          message="Scheduled posts still go out."
          action={{ label: 'Sign in', onPress: () => requireSession(runtime) }}
        />
      ) : (
        <UnconfirmedPlanBanner />
      )}
      <PlanCard />
      <LinkedAccountList />
      <GroupedList>
        <BrandsRow />
        <ReferralRow />
      </GroupedList>
      <ProfileList />
      <PreferenceList />
      <AccountList />
    </Screen>
  );
}
