import type { Day, DayRange } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';
import type { RequirementNames } from '../requirement/requirement.types';
import type { Requirement, RequirementFields } from '../requirement/requirement.validation';

/** Worst first. Grey means that there is nothing to judge by yet. */
export const STATUSES = ['red', 'amber', 'grey', 'green'] as const;
export type Status = (typeof STATUSES)[number];

/** All that status reads of a flight. */
export type StatusFlight = Pick<Flight, 'date' | 'aircraftId' | 'tenths'> &
  Partial<Pick<Flight, 'id' | 'sortieId' | 'deleted'>> & { tagIds: readonly string[] };

/** All that status reads of a logbook. A `Logbook` is one. */
export type StatusLogbook<Entry extends StatusFlight = StatusFlight> = RequirementNames & {
  profile: { birthMonth: number | null };
  requirements: readonly Requirement[];
  /** Newest first, none deleted. */
  flights: readonly Entry[];
  /** False while records are still arriving, which makes everything grey. */
  complete?: boolean;
};

export type PeriodProgress = DayRange & {
  loggedTenths: number;
  /** The requirement's hours, or this period's adjusted ones. */
  minTenths: number;
  remainingTenths: number;
  /** Rounded down. It passes 100. */
  percent: number;
  /** What an even pace would have logged before the day judged. */
  paceTenths: number;
  /** How much of the period had gone by then. */
  pacePercent: number;
  /** The reason for this period's adjustment, if it has one. */
  adjustedFor: string | null;
};

/** Why a requirement has its status. */
export type Standing =
  | 'current'
  | 'expired'
  | 'no_flight'
  | 'met'
  | 'unmet'
  | 'missed'
  | 'tag_gone'
  | 'no_birth_month'
  | 'loading';

export type Assessment = {
  status: Status;
  standing: Standing;
  /** The last good day. For a minimum, the open period's last day. */
  expiresOn: Day | null;
  /** Zero on `expiresOn`, negative after it. */
  daysLeft: number | null;
  lastDoneOn: Day | null;
  /** The hours that would renew a currency or meet a minimum. Zero where any flight will do. */
  neededTenths: number;
  period: PeriodProgress | null;
  /** The closed period that keeps a minimum red. */
  missedPeriod: PeriodProgress | null;
};

/** An assessment beside its requirement, in words. */
export type AssessedRequirement<Fields extends RequirementFields = Requirement> = Assessment & {
  requirement: Fields;
  /** `UH-60M NVG currency` */
  title: string;
  /** `20 days left` */
  badge: string;
  /** `Fly 1.0 h NVG by 27 Jan` */
  advice: string;
};

export type Readiness = {
  /** The day judged. */
  day: Day;
  /** The worst of the items, and grey with none. */
  status: Status;
  loading: boolean;
  counts: Record<Status, number>;
  /** Most urgent first. */
  items: AssessedRequirement[];
};
