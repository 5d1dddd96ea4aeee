import type { StatusColor } from '@/theme';

import type { IconName } from './Icon';

/** Each status has a shape of its own, so that colour is never the only sign. */
export const STATUS_ICONS: Record<StatusColor, IconName> = {
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'close-circle',
  grey: 'ellipse-outline',
};
