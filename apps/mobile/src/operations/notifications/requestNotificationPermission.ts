import type { AppRuntime } from '../AppRuntime.ts';

/** For an action that schedules something: iOS shows its prompt only the first time, and the action does not wait. */
export function requestNotificationPermission({ services }: Pick<AppRuntime, 'services'>): void {
  services.permissions.requestPermission('notifications').catch(services.errorReporter.reportError);
}

/** For a control that turns notifications on. After a denial, only Settings can do that. */
export async function enableNotifications({ services: { permissions } }: Pick<AppRuntime, 'services'>): Promise<void> {
  if ((await permissions.getPermissionStatus('notifications')) === 'denied') await permissions.openSettings();
  else await permissions.requestPermission('notifications');
}
