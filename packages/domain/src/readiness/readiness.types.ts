import type { Day, DayRange } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';
import type { Measure } from '../requirement/requirement.choices';
import type { RequirementNames, StatusAircraft } from '../requirement/requirement.types';
import type { Requirement, RequirementFields } from '../requirement/requirement.validation';

/** Worst first. Grey means that there is nothing to judge by yet. */
export const STATUSES = ['red', 'amber', 'grey', 'green'] as const;
export type Status = (typeof STATUSES)[number];

type FlightDetail =
  | 'id'
  | 'deleted'
  | 'sortieId'
  | 'tailNumber'
  | 'dutyPosition'
  | 'crewSeat'
  | 'slices'
  | 'counts'
  | 'tagCounts';

/** All that status reads of a flight. */
export type StatusFlight = Pick<Flight, 'date' | 'aircraftId' | 'tenths'> &
  Partial<Pick<Flight, FlightDetail>> & { tagIds: readonly string[] };

/** All that status reads of a logbook. A `Logbook` is one. */
export type StatusLogbook<Entry extends StatusFlight = StatusFlight> = {
  profile: { birthMonth: number | null };
  aircraft: readonly StatusAircraft[];
  tags: RequirementNames['tags'];
  requirements: readonly Requirement[];
  /** Newest first, none deleted. */
  flights: readonly Entry[];
  /** False while records are still arriving, which makes everything grey. */
  complete?: boolean;
};

/** Every amount is in tenths of `measure`: 3 landings are 30. */
export type PeriodProgress = DayRange & {
  measure: Measure;
  /** All that counts, with simulator credit and the starting point. */
  loggedTenths: number;
  /** The requirement's figure, or this period's adjusted one. */
  minTenths: number;
  remainingTenths: number;
  /** The simulator time that was credited. */
  creditedTenths: number;
  /** Rounded down. It passes 100. */
  percent: number;
  /** What an even pace would have logged before the day judged. */
  paceTenths: number;
  /** How much of the period had gone by then. */
  pacePercent: number;
  /** What each week that is left must hold. Zero once the period is met or over. */
  weeklyTenths: number;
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
  | 'complete'
  | 'before_last_done'
  | 'tag_gone'
  | 'no_birth_month'
  | 'no_due_date'
  | 'needs_update'
  | 'loading';

export type Assessment = {
  status: Status;
  standing: Standing;
  /** The last good day. For a minimum, the open period's last day. */
  expiresOn: Day | null;
  /** Zero on `expiresOn`, negative after it. */
  daysLeft: number | null;
  lastDoneOn: Day | null;
  /** What would renew a currency or meet a minimum. Zero where any flight will do. */
  neededTenths: number;
  period: PeriodProgress | null;
  /** The closed period that keeps a minimum red. */
  missedPeriod: PeriodProgress | null;
};

type StatusInWords = {
  /** `UH-60M NVG currency` */
  title: string;
  /** `Due soon`: the word that summaries count it under. */
  label: string;
  /** `20 days left` */
  badge: string;
  /** `Fly 1.0 h NVG by 27 Jan` */
  advice: string;
};

/** An assessment beside its requirement, in words. A `civil` one is no part of Army status. */
export type AssessedRequirement<Fields extends RequirementFields = Requirement> = Assessment &
  StatusInWords & { requirement: Fields; civil: boolean };

/** One thing that a summary counts: a requirement, the whole task list, or an aircraft not set up. */
export type SummaryLine = StatusInWords &
  Pick<Assessment, 'status' | 'expiresOn' | 'daysLeft'> & {
    kind: 'requirement' | 'task_list' | 'aircraft';
    /** The requirement's or the aircraft's, or `TASK_LIST_ID`. */
    id: string;
    standing?: Standing;
  };

/** One task, with a requirement for each of its modes. */
export type TaskProgress = {
  key: string;
  title: string;
  status: Status;
  /** Iterations still to do in the open period. */
  owed: number;
  items: AssessedRequirement[];
};

export type TaskListProgress = {
  /** By title. */
  tasks: TaskProgress[];
  /** The iterations that the open periods ask for, and how many of those are done. */
  required: number;
  done: number;
  owedByMode: { modes: string; owed: number }[];
  line: SummaryLine;
};

/** Where a pilot stands in one aircraft, by its own currencies and flights. */
export type AircraftStatus = {
  aircraft: StatusAircraft;
  /** Within the last year. */
  lastFlownOn: Day | null;
  /** The worst of `items`, and no better than grey without `tracksDay`. */
  status: Status;
  /** Most urgent first. */
  items: AssessedRequirement[];
  /** The currency that ends first by day, under goggles and by night system, where one is tracked. */
  modes: { name: string; item: AssessedRequirement }[];
  tracksDay: boolean;
};

export type Readiness = {
  /** The day judged. */
  day: Day;
  loading: boolean;
  /** Every requirement, tasks and civil ones too. Most urgent first. */
  items: AssessedRequirement[];
  /** What Army status is made of. Most urgent first. */
  lines: SummaryLine[];
  /** The worst of the lines, and grey with none. */
  status: Status;
  counts: Record<Status, number>;
  /** The military aircraft that are tracked or in use, the last flown first. */
  aircraft: AircraftStatus[];
  taskList: TaskListProgress | null;
};
