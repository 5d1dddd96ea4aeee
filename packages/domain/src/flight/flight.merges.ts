import type { FieldMerges } from '../record/record.validation';
import type { FlightFields } from './flight.validation';

export const FLIGHT_MERGES: FieldMerges<FlightFields> = {
  date: 'alone',
  aircraftId: 'group:hours',
  tailNumber: 'alone',
  mission: 'alone',
  dutyPosition: 'alone',
  crewSeat: 'alone',
  tenths: 'group:hours',
  slices: 'group:hours',
  route: 'alone',
  counts: 'set',
  faaTenths: 'group:hours',
  tagIds: 'set',
  tagCounts: 'set:tagId,mode',
  notes: 'alone',
  source: 'alone',
  sortieId: 'alone',
  loggedAt: 'alone',
};
