import type { FieldMerges } from '../record/record.validation';
import type { BroughtForwardFields } from './broughtForward.validation';

export const BROUGHT_FORWARD_MERGES: FieldMerges<BroughtForwardFields> = {
  aircraftId: 'group:hours',
  asOf: 'group:hours',
  tenths: 'group:hours',
  duties: 'group:hours',
  combatTenths: 'group:hours',
  imminentDangerTenths: 'group:hours',
  civilTenths: 'group:hours',
  civilCounts: 'group:hours',
};
