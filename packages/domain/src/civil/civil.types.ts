import type { Aircraft } from '../aircraft/aircraft.validation';
import type { Day } from '../day/day.types';
import type { ProfileFields } from '../profile/profile.validation';
import type { CareerSummary } from '../reports/totals.types';
import type { CivilFigure } from './civil.choices';

export type CivilTimes = Record<CivilFigure, number>;

/** One aircraft's part of a career. */
export type ModelTimes = {
  aircraft: Pick<Aircraft, 'id' | 'designation' | 'civil' | 'class' | 'engine' | 'engines'>;
  logged: CivilTimes;
  /** What hours brought forward add to the logged flights. */
  unlogged: CivilTimes;
  /** The figures that those hours may add to, but do not state. */
  unstated: ReadonlySet<CivilFigure>;
  /** Their date, if they hold flight time that is not logged. */
  unloggedUntil: Day | null;
  lastFlownOn: Day | null;
  recent: { months: number; from: Day; tenths: number }[];
};

export type CivilSummary = Pick<CareerSummary, 'carried' | 'leftOut'> &
  Pick<ProfileFields, 'dutyRoles' | 'sortieAdditionTenths'> & {
    /** Most flight time first. */
    models: ModelTimes[];
  };

/** One figure as it is shown, with what it takes to find the flights behind it. */
export type CivilCell = {
  label: string;
  figure: CivilFigure;
  value: number;
  /** The parts of `value` that no logged flight holds. */
  unlogged: number;
  sortieAddition?: number;
  /** Hours brought forward may hold more of it. */
  incomplete: boolean;
  aircraftIds: string[];
  from?: Day;
};

/** A null cell does not apply to its row. */
export type CivilRow = {
  label: string;
  note?: string;
  isTotal?: boolean;
  cells: (CivilCell | null)[];
};

export type CivilTable = { title: string; headings: string[]; rows: CivilRow[] };
