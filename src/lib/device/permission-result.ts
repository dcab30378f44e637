import type { PermissionResponse } from 'expo';

import type { PermissionResult } from '@/lib/services';

/** `canAskAgain` is false after the first denial on iOS, and after the second on Android. */
export function toPermissionResult({ granted, canAskAgain }: PermissionResponse): PermissionResult {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
