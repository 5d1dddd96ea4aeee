import type { CrewSeat } from './flight.choices';
import type { FlightFields } from './flight.validation';
import type { CountField, FaaField } from './flightDetail.choices';
import type { HoursEntry } from './hoursEntry.service';

type Shared = 'date' | 'aircraftId' | 'tailNumber';
type Typed = 'crewSeat' | 'tenths' | 'slices' | 'counts' | 'faaTenths';

/** One duty and seat of a flight, as the editor holds it. Figures stay text until they are saved. */
export type PartDraft = Omit<FlightFields, Shared | Typed> & {
  id: string;
  /** A seat that was never chosen is saved as `other`. */
  crewSeat: CrewSeat | null;
  hours: HoursEntry;
  counts: Record<CountField, string>;
  faaTenths: Record<FaaField, string>;
};

export type FlightDraft = Pick<FlightFields, Shared> & { parts: PartDraft[] };

/** What a draft is saved as: a record for each part. */
export type EnteredPart = FlightFields & { id: string };
