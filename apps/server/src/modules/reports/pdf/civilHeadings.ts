import { formatCivil, type CivilCell, type CivilFigure } from '@rotorbook/domain';

import type { Column } from './tableRows';

/** Headings short enough for a page of twenty columns, with the heading that each stands under. */
const HEADINGS: Partial<Record<CivilFigure, [heading: string, group?: string]>> = {
  pic: ['PIC', 'Pilot time'],
  picNotInstructing: ['PIC less\ninstr.', 'Pilot time'],
  sic: ['SIC', 'Pilot time'],
  instructor: ['As\ninstr.', 'Pilot time'],
  dual: ['Dual', 'Pilot time'],
  solo: ['Solo', 'Pilot time'],
  crossCountry: ['Cross-\ncountry'],
  crossCountryDual: ['Dual', 'Cross-country'],
  crossCountrySolo: ['Solo', 'Cross-country'],
  crossCountryPic: ['PIC', 'Cross-country'],
  crossCountrySic: ['SIC', 'Cross-country'],
  weather: ['Actual', 'Instrument'],
  hood: ['Hood', 'Instrument'],
  approaches: ['App.', 'Instrument'],
  night: ['All', 'Night'],
  unaidedNight: ['Unaided', 'Night'],
  nvg: ['NVG', 'Night'],
  nightDual: ['Dual', 'Night'],
  nightPic: ['PIC', 'Night'],
  nightSic: ['SIC', 'Night'],
  nightLandings: ['Ldgs', 'Night'],
  nightLandingsPic: ['Ldgs\nPIC', 'Night'],
  nightLandingsSic: ['Ldgs\nSIC', 'Night'],
};

export const HEADINGS_KEY = 'Dual is instruction received, and instr. is instructor.';

export function civilColumn({ figure, label }: CivilCell): Column {
  const [heading, group] = HEADINGS[figure] ?? [label.replace(/ (?=\S+$)/, '\n')];
  return { heading, group, figures: true };
}

export function civilText(cell: Parameters<typeof formatCivil>[0]): string {
  return cell.value > 0 || cell.incomplete ? formatCivil(cell) : '–';
}
