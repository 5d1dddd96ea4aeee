import {
  CATEGORY_LABELS,
  MEASURE_NOUNS,
  MEASURES,
  REQUIREMENT_CATEGORIES,
} from '@rotorbook/domain';

export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

export const AIRCRAFT_FIELD = {
  name: 'aircraft',
  label: 'Aircraft',
  placeholder: 'Any military aircraft',
  hint: 'Models, such as UH-60M, HH-60M',
} as const;

export const SPANS = [
  { value: 'half_year', label: 'Each semiannual period' },
  { value: 'year', label: 'Each training year' },
];

export const WINDOW_UNITS = [
  { value: 'days', label: 'Days' },
  { value: 'months', label: 'Calendar months' },
];

export const MEASURE_CHOICES = MEASURES.map((value) => ({
  value,
  label: capitalized(MEASURE_NOUNS[value][1]),
}));

export const CATEGORY_CHOICES = REQUIREMENT_CATEGORIES.map((value) => ({
  value,
  label: value === 'tag' ? 'A tag or task' : CATEGORY_LABELS[value],
}));
