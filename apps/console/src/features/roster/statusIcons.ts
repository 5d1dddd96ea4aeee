import type { Shortfall } from '@rotorbook/domain';
import {
  checkmarkCircle,
  closeCircle,
  cloudOfflineOutline,
  ellipseOutline,
  trendingDown,
  warning,
} from 'ionicons/icons';

export const STATUS_ICONS: Record<Shortfall['status'], string> = {
  green: checkmarkCircle,
  amber: warning,
  red: closeCircle,
  grey: ellipseOutline,
  unconfirmed: cloudOfflineOutline,
  behind: trendingDown,
};
