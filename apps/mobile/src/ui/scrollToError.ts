import type { HostInstance } from 'react-native';

import type { ShownError } from './FormScope';

type Box = { top: number; height: number };

const boxInWindow = (view: HostInstance) =>
  new Promise<Box>((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );

/** Centres the topmost error in its scroll view, with its field above it. */
export async function scrollToFirstError(errors: ShownError[], animated: boolean): Promise<void> {
  const measuring = errors.flatMap((error) => {
    const [view, scroll] = [error.view.current, error.scroll?.current];
    return view && scroll ? [boxInWindow(view).then((box) => ({ ...box, view, scroll }))] : [];
  });
  const [first] = (await Promise.all(measuring)).sort((a, b) => a.top - b.top);
  const viewport = first?.scroll.getNativeScrollRef();
  if (!first || !viewport) return;

  const { height } = await boxInWindow(viewport);
  // This gives the place in the whole content, however far that is scrolled.
  first.view.measureLayout(viewport, (_left, top) =>
    first.scroll.scrollTo({ y: Math.max(0, top - height / 2), animated }),
  );
}
