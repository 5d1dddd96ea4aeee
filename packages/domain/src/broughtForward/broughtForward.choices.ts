/** The civil figures that an entry can state. A DA 759 has none of them. */
export const CARRIED_TIMES = ['crossCountry', 'dual', 'solo'] as const;
export const CARRIED_COUNTS = ['dayLandings', 'nightLandings', 'flights'] as const;
export type CarriedTime = (typeof CARRIED_TIMES)[number];
export type CarriedCount = (typeof CARRIED_COUNTS)[number];

export const ENTRY_MODES = ['category', 'condition'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export const TOTAL_BOXES = [
  'total',
  'day',
  'night',
  'D',
  'DS',
  'N',
  'nvg',
  'nvs',
  'hood',
  'weather',
  'sim',
] as const;
export type TotalBox = (typeof TOTAL_BOXES)[number];

/** Categories nest and conditions add up, so only day and night differ between the two modes. */
export const MODE_BOXES: Record<EntryMode, readonly TotalBox[]> = {
  category: ['total', 'day', 'night', 'nvg', 'nvs', 'hood', 'weather', 'sim'],
  condition: ['total', 'D', 'DS', 'N', 'nvg', 'nvs', 'hood', 'weather', 'sim'],
};
