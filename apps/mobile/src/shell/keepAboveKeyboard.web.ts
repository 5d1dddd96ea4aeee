/**
 * A phone's browser lays its keyboard over the page. This shortens the app to what is left, so
 * that the dock and the focused field stay in view. Returns the way to stop.
 */
export function keepAboveKeyboard(): () => void {
  window.visualViewport?.addEventListener('resize', fit);
  return () => window.visualViewport?.removeEventListener('resize', fit);
}

function fit(this: VisualViewport): void {
  const page = document.documentElement;
  // Zooming in also shrinks what is visible, which the scale cancels out.
  const covered = Math.max(0, Math.floor(page.clientHeight - this.height * this.scale));
  page.style.setProperty('--keyboard', `${covered}px`);
  if (covered === 0 || this.scale > 1) return;
  window.scrollTo(0, 0);
  document.activeElement?.scrollIntoView({ block: 'nearest' });
}
