import { router, type Href } from 'expo-router';

import { ROUTES } from './routes';

/** A screen that a link opened has nothing behind it, so it leaves to Set-Down. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(ROUTES.setDown);
}

/** Closes every pushed screen and shows the tab at `href`. */
export function navigateToTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
