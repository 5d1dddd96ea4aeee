import { compactCode } from '../text/text.service';

export const DUTY_POSITIONS = ['PI', 'PC', 'IP', 'UT', 'SP', 'MP', 'IE', 'XP', 'CP', 'ME'] as const;

export const CREW_SEATS = ['left', 'right', 'front', 'back', 'other'] as const;
export type CrewSeat = (typeof CREW_SEATS)[number];

export const SEAT_LABELS: Record<CrewSeat, string> = {
  left: 'Left',
  right: 'Right',
  front: 'Front',
  back: 'Back',
  other: 'Other',
};

/** The Army's mission symbols, and the names that are stored for them. */
export const MISSIONS = {
  T: 'Training',
  S: 'Service',
  C: 'Combat',
  D: 'Imminent danger',
  F: 'Maintenance test',
  A: 'Acceptance test',
  X: 'Experimental',
} as const;

const missionNames = new Map<string, string>(
  Object.entries(MISSIONS).flatMap(([symbol, name]) => [
    [symbol, name],
    [name.toUpperCase(), name],
  ]),
);

/** `t` and `TRAINING` are both `Training`. Free text stays as typed. */
export function normalizeMission(mission: string): string {
  return missionNames.get(mission.toUpperCase()) ?? mission;
}

/** `pc` is `PC`. A custom duty stays as typed. */
export function normalizeDuty(duty: string): string {
  const upper = duty.toUpperCase();
  return DUTY_POSITIONS.find((known) => known === upper) ?? duty;
}

/** Missions or duties with one key are one: `Medevac` is `MEDEVAC`. */
export function wordKey(missionOrDuty: string): string {
  return missionOrDuty.toLowerCase();
}

/** `08-20123` is `0820123`. */
export function normalizeTail(tail: string): string {
  return compactCode(tail);
}
