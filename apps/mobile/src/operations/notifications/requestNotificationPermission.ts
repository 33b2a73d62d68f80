import type { AppRuntime } from '../AppRuntime.ts';

/** For an action that schedules something: iOS shows its prompt only the first time, and the action does not wait. */
export function requestNotificationPermission({ services }: Pick<AppRuntime, 'services'>): void {
  services.permissions.requestPermission('notifications').catch(services.errorReporter.reportError);
}
