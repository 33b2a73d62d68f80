import { useCallback, useEffect, useState } from 'react';
import { combineUnsubscribes } from '../combineUnsubscribes.ts';
import { useServices } from '../useServices.ts';
import type { PermissionKind, PermissionStatus } from './SystemServices.ts';

type Permission = {
  /** Null until the first read. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
};

/** Reads the status again after any request, and when the app returns to the foreground, as it does from Settings. */
export function usePermission(kind: PermissionKind): Permission {
  const { permissions, appState, errorReporter } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = (): void => {
      permissions.getPermissionStatus(kind).then(setStatus, errorReporter.reportError);
    };
    refreshStatus();
    return combineUnsubscribes([
      appState.subscribeToForeground(refreshStatus),
      permissions.subscribeToAnswers(refreshStatus),
    ]);
  }, [kind, permissions, appState, errorReporter]);

  const requestPermission = useCallback(async () => {
    const newStatus = await permissions.requestPermission(kind);
    setStatus(newStatus);
    return newStatus;
  }, [kind, permissions]);

  return { status, requestPermission };
}
