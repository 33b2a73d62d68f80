import type { Permissions } from '../../device/system/SystemServices.ts';

const CAPTURE_PERMISSION_KINDS = ['microphone', 'speechRecognition'] as const;
export type CapturePermissionKind = (typeof CAPTURE_PERMISSION_KINDS)[number];

/** Resolves to the first permission that the user denies, or to null when a memo can be recorded. */
export async function requestCapturePermissions(permissions: Permissions): Promise<CapturePermissionKind | null> {
  for (const kind of CAPTURE_PERMISSION_KINDS) {
    if ((await permissions.requestPermission(kind)) !== 'granted') return kind;
  }
  return null;
}

/** Never shows a system prompt. */
export async function hasCapturePermissions(permissions: Permissions): Promise<boolean> {
  const statuses = await Promise.all(CAPTURE_PERMISSION_KINDS.map(permissions.getPermissionStatus));
  return statuses.every((status) => status === 'granted');
}
