import { Text, type TextProps } from './Text';

/** Small grey words, or nothing at all when there are none. */
export function Caption(props: TextProps) {
  return props.children ? <Text variant="caption" tone="secondary" {...props} /> : null;
}
