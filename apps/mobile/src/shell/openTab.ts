import { type Href, router } from 'expo-router';

/** Closes every screen and shows a tab. The native stack's `navigate` would add a second set of tabs. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
