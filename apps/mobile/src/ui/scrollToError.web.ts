import type { ShownError } from './FormScope';

// Room for the field and its label above the error.
const MARGIN = '120px 0 24px';

/** Scrolls no further than shows the topmost error and its field. */
export async function scrollToFirstError(errors: ShownError[], animated: boolean): Promise<void> {
  const [first] = errors
    .flatMap(({ view }) => (view.current instanceof HTMLElement ? [view.current] : []))
    .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
  first?.style.setProperty('scroll-margin', MARGIN);
  first?.scrollIntoView({ block: 'nearest', behavior: animated ? 'smooth' : 'instant' });
}
