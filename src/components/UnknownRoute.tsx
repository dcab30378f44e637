import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/lib/routes';

/** Handles a link whose path or parameters name nothing in the app. */
export function UnknownRoute(): ReactNode {
  return <Redirect href={ROUTES.setDown} />;
}
