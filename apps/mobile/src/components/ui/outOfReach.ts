import { Platform, type ViewProps } from 'react-native';

/** Props that hide a view and all in it from screen readers and the keyboard, but keep it drawn. */
export function outOfReach(hidden: boolean): ViewProps {
  return { 'aria-hidden': hidden, ...(Platform.OS === 'web' && { inert: hidden }) };
}
