import { Platform, type ViewProps } from 'react-native';

/** Props that hide a view and all in it from screen readers and the keyboard, but keep it drawn. */
export function inertProps(hidden: boolean): ViewProps {
  // A phone would otherwise drop the view while it is not hidden, and move all that is in it.
  const own = Platform.OS === 'web' ? { inert: hidden } : { collapsable: false };
  return { 'aria-hidden': hidden, ...own };
}
