/** Why a row is neither a flight nor an error. */
export const PASS_REASONS = {
  header: 'Headings',
  title: 'Titles and other text',
  aircraft_list: 'The list of aircraft',
  no_hours: 'Rows with no flight or simulator time',
  other_crew: 'Other crew members',
  total: 'Totals of other rows',
  earlier_total: 'Earlier totals that name no aircraft',
} as const;

export type PassReason = keyof typeof PASS_REASONS;

export const PASS_REASON_NAMES = Object.keys(PASS_REASONS) as PassReason[];
