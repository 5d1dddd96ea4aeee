import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A phone's browser lays its keyboard over the page. This shortens the app to what is left, so
 * that the dock and the focused field stay in view.
 */
export function PlatformRoot(props: ViewProps) {
  useEffect(() => {
    window.visualViewport?.addEventListener('resize', fitAboveKeyboard);
    return () => window.visualViewport?.removeEventListener('resize', fitAboveKeyboard);
  }, []);
  return <View {...props} />;
}

function fitAboveKeyboard(this: VisualViewport): void {
  const page = document.documentElement;
  // Zooming in also shrinks what is visible, which the scale cancels out.
  const covered = Math.max(0, Math.floor(page.clientHeight - this.height * this.scale));
  page.style.setProperty('--keyboard', `${covered}px`);
  if (covered === 0 || this.scale > 1) return;
  window.scrollTo(0, 0);
  document.activeElement?.scrollIntoView({ block: 'nearest' });
}
