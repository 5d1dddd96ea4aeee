import { formatDay } from '../day/day.format';
import { formatHours } from '../hours/hours.format';
import { totalTenths } from '../hours/hours.service';
import { countOf, joinWords } from '../text/text.format';
import type { MergePlan } from './merge.service';

export function describeMerge(plan: MergePlan): string {
  const { from, into, flightCount, requirements, twins } = plan;
  const [entry] = plan.broughtForward;
  const moving = [countOf(flightCount, 'flight')];
  if (requirements.length > 0) moving.push(countOf(requirements.length, 'requirement'));

  const sentences = [`${from.name} goes, and ${into.name} takes its ${joinWords(moving)}.`];
  if (twins.length > 0) {
    sentences.push(`${countOf(twins.length, 'requirement')} that both have will be kept once.`);
  }
  if (entry) {
    const figure = `${formatHours(totalTenths(entry.tenths))} as of ${formatDay(entry.asOf)}`;
    sentences.push(`Hours brought forward will be ${figure}, which keeps your career total.`);
  }
  return sentences.join(' ');
}
