import type { FieldMerges, RecordStamp } from '../record/record.validation';
import type { BroughtForward } from './broughtForward.validation';

export const BROUGHT_FORWARD_MERGES: FieldMerges<Omit<BroughtForward, keyof RecordStamp>> = {
  aircraftId: 'group:hours',
  asOf: 'group:hours',
  tenths: 'group:hours',
  duties: 'group:hours',
  combatTenths: 'group:hours',
  imminentDangerTenths: 'group:hours',
  civilTenths: 'group:hours',
  civilCounts: 'group:hours',
  joinedAircraftId: 'alone',
};
