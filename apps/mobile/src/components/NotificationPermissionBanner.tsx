import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import { usePermission } from '../device/system/usePermission.ts';
import { useServices } from '../device/useServices.ts';

/** Explains a denied notification permission and opens Settings. Otherwise it renders nothing. */
export function NotificationPermissionBanner(): ReactNode {
  const { permissions } = useServices();
  if (usePermission('notifications').status !== 'denied') return null;
  return (
    <StatusBanner
      severity="warning"
      icon={BellOff}
      title="Reminders are in-app only"
      action={{ label: 'Turn on', onPress: permissions.openSettings }}
    />
  );
}
