import { countOf } from '../text/text.format';

/** `Today`, `Yesterday`, `23 days ago`. A day still ahead, as after flying west, reads `Today`. */
export function formatDaysAgo(days: number): string {
  return ['Today', 'Yesterday'][Math.max(0, days)] ?? `${countOf(days, 'day')} ago`;
}
