import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import type { PurchaseOutcome } from '../../operations/billing/purchasePlan.ts';

export function PurchaseOutcomeBanner({ outcome }: { outcome: PurchaseOutcome }): ReactNode {
  switch (outcome.status) {
    case 'entitled':
      return null;
    case 'cancelled':
      return <StatusBanner severity="neutral" icon={Info} title="Cancelled. You weren’t charged." />;
    case 'pendingApproval':
      return (
        <StatusBanner
          severity="warning"
          icon={Clock}
          title="Waiting for approval"
          message="Your plan starts as soon as it’s approved."
        />
      );
    case 'unverified':
      return (
        <StatusBanner
          severity="warning"
          icon={Clock}
          title="Paid, but not active yet"
          message="Check again. You won’t pay twice."
        />
      );
    case 'nothingToRestore':
      return <StatusBanner severity="neutral" icon={Info} title="This Apple Account has no active plan." />;
    case 'storeUnavailable':
      return <StatusBanner severity="danger" icon={CircleAlert} title="The App Store didn’t finish that. Try again." />;
    case 'refused':
      return <StatusBanner severity="danger" icon={CircleAlert} title={outcome.userMessage} />;
  }
}
