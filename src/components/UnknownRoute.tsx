import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/lib/routes';

/** A redirect would stack a second tab navigator on the first. */
function returnToSetDown(): void {
  router.dismissTo(ROUTES.setDown);
}

/** Handles a link whose path or parameters name nothing in the app. */
export function UnknownRoute(): ReactNode {
  useFocusEffect(returnToSetDown);
  return null;
}
