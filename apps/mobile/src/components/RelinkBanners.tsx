import type { LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import { formatCount } from '../domain/formatCount.ts';
import { countPostsNeedingRelink } from '../domain/linkedAccount.ts';
import { useAppState } from '../store/useAppState.ts';
import { useAccountLinking } from './useAccountLinking.ts';

function RelinkBanner({ linkedAccount }: { linkedAccount: LinkedAccount }): ReactNode {
  const { startLinking } = useAccountLinking(linkedAccount);
  const postCount = useAppState((state) => countPostsNeedingRelink(linkedAccount, state.posts.values()));
  if (postCount === 0) return null;
  const expiryText = linkedAccount.status === 'expired' ? 'has expired' : 'is expiring';
  return (
    <StatusBanner
      severity="warning"
      icon={TriangleAlert}
      title={`${PLATFORM_NAMES[linkedAccount.platform]} link ${expiryText}`}
      message={`Relink ${linkedAccount.handle}, or ${formatCount(postCount, 'scheduled post')} won’t go out.`}
      action={{ label: 'Relink', onPress: startLinking }}
    />
  );
}

/** One banner for each link that is about to fail a scheduled post. */
export function RelinkBanners(): ReactNode {
  const linkedAccounts = useAppState((state) => state.account?.linkedAccounts ?? []);
  return linkedAccounts.map((linkedAccount) => <RelinkBanner key={linkedAccount.id} linkedAccount={linkedAccount} />);
}
