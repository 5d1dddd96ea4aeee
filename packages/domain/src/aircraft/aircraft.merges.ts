import type { FieldMerges } from '../record/record.validation';
import type { AircraftFields } from './aircraft.validation';

export const AIRCRAFT_MERGES: FieldMerges<AircraftFields> = {
  designation: 'alone',
  archived: 'alone',
  simulator: 'alone',
  civil: 'alone',
  class: 'alone',
  engine: 'alone',
  engines: 'alone',
  simulatesId: 'alone',
};
