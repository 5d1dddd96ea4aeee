import { formatHours } from '../hours/hours.format';
import { formatCount, joinWords } from '../text/text.format';
import { CIVIL_ROLE_LABELS, COUNTED_FIGURES } from './civil.choices';
import { aircraftQuestions } from './civil.service';
import type { CivilCell, CivilSummary } from './civil.types';
import type { DutyRoles } from './civil.validation';
import { DUTY_POSITIONS } from '../flight/flight.choices';
import { roleOfDuty } from './dutyRoles.service';

/** Follows a figure that is at least what it says. */
export const INCOMPLETE_MARK = '+';

type Figure = Pick<CivilCell, 'figure' | 'value'> & { incomplete?: boolean };

export function formatCivil({ figure, value, incomplete }: Figure): string {
  const amount = COUNTED_FIGURES.has(figure) ? formatCount(value) : formatHours(value);
  return incomplete ? amount + INCOMPLETE_MARK : amount;
}

/** `1234.5`, as an application's form takes it. */
export function formatCivilPlain({ figure, value }: Figure): string {
  return formatCivil({ figure, value }).replace(/,/g, '');
}

/** `PIC: PC, UT. SIC: PI. Any other duty: total time only.` */
export function formatDutyRoles(dutyRoles: DutyRoles): string {
  const duties = [...new Set([...DUTY_POSITIONS, ...dutyRoles.map(({ duty }) => duty)])];
  const lists = (['pic', 'instructor', 'sic'] as const).flatMap((role) => {
    const inRole = duties.filter((duty) => roleOfDuty(duty, dutyRoles) === role);
    return inRole.length > 0 ? `${CIVIL_ROLE_LABELS[role]}: ${inRole.join(', ')}.` : [];
  });
  return [...lists, 'Any other duty: total time only.'].join(' ');
}

const MOST_NAMED = 5;

function unplacedWords(summary: CivilSummary): string {
  const names = aircraftQuestions(summary).map(({ aircraft }) => aircraft.designation);
  if (names.length === 0) return '';
  const more = names.splice(MOST_NAMED).length;
  const models = joinWords(more > 0 ? [...names, `${more} more`] : names);
  return `The class or engines of ${models} are not set. Those hours are in the total, and in no figure that depends on what is missing.`;
}

/** All that was assumed, for printing with the figures. */
export function civilAssumptions(summary: CivilSummary): string[] {
  const { dutyRoles, sortieAdditionTenths, models } = summary;
  return [
    `From Army duty to civil time. ${formatDutyRoles(dutyRoles)} A time entered on a flight replaces its duty’s.`,
    'Simulator time is in no flight total. Night includes NVG and NVS. Instrument is actual (weather) plus simulated (hood). Cross-country is as the pilot logged it.',
    sortieAdditionTenths > 0
      ? `The sortie addition is ${formatHours(sortieAdditionTenths)} h for each military sortie. It is only in figures that name it.`
      : 'Nothing is added for military sorties.',
    models.some(({ unstated }) => unstated.size > 0)
      ? `${INCOMPLETE_MARK} marks an incomplete figure: hours brought forward as totals may hold more of it. Nothing is estimated.`
      : '',
    unplacedWords(summary),
  ].filter(Boolean);
}
