import {
  awaitsAcceptance,
  countOf,
  countRoster,
  describeLastSync,
  describePerson,
  describeShortfall,
  formatCount,
  formatHours,
  formatRosterCount,
  isSyncStale,
  onOneLine,
  RECENT_DAYS,
  type Roster,
  ROSTER_STATUSES,
  type RosterAviator,
  type Shortfall,
  SHORTFALL_HORIZONS,
  shortfallsOf,
  sortBySurname,
} from '@rotorbook/domain';
import type { Mail } from '../../../gateways/mail.gateway';
import type { UnitLinks } from '../links';
import { listUnder, paragraphs, type Sender } from '../notices.mail';

const [DAYS_AHEAD] = SHORTFALL_HORIZONS;
const MOST_LISTED = 30;

const inWords = ({ item, badge }: Shortfall) =>
  `${describeShortfall(item)} (${badge.toLowerCase()})`;

export function reminderMail(
  to: string,
  { unitName, manager, links }: Sender,
  aviator: RosterAviator,
): Mail {
  const notSetUp = aviator.items.filter(({ status }) => status === 'grey');
  return {
    to,
    subject: `A reminder from ${unitName}`,
    text: paragraphs(
      `${describePerson(manager)} asks you to check your readiness in Rotorbook.`,
      listUnder('Due or overdue:', shortfallsOf([aviator], DAYS_AHEAD).map(inWords)),
      listUnder(
        'Waiting for you:',
        notSetUp.map(({ title, badge }) => `${title} (${badge.toLowerCase()})`),
      ),
      isSyncStale(aviator) &&
        'Your logbook has not synced lately. Open the app where there is a signal.',
      `This counts the flights that have synced. See where you stand at ${links.readiness}`,
    ),
  };
}

function shortList(heading: string, lines: readonly string[]) {
  const more =
    lines.length > MOST_LISTED ? [`and ${formatCount(lines.length - MOST_LISTED)} more`] : [];
  return listUnder(heading, [...lines.slice(0, MOST_LISTED), ...more]);
}

export function digestMail(
  { email, unitName, token }: { email: string; unitName: string; token: string },
  { aviators, recentTenths }: Roster,
  links: UnitLinks,
): Mail {
  const counts = countRoster(aviators);
  const tally = ROSTER_STATUSES.flatMap((status) =>
    counts[status] > 0 ? formatRosterCount(counts, status) : [],
  ).join(', ');
  const shortfalls = shortfallsOf(aviators, DAYS_AHEAD);
  const listed = (isWanted: (status: Shortfall['status']) => boolean) =>
    shortfalls.flatMap((each) =>
      isWanted(each.status) ? `${each.aviator.name}: ${inWords(each)}` : [],
    );
  const sorted = sortBySurname(aviators);
  const unsubscribeUrl = links.stopDigest(token);
  return {
    to: email,
    subject: onOneLine(`Weekly digest of ${unitName}: ${tally || 'no aviators yet'}`),
    unsubscribeUrl,
    text: paragraphs(
      `${unitName} has ${countOf(aviators.length, 'aviator')}${tally && `: ${tally}`}. They flew ${formatHours(recentTenths)} h in the last ${RECENT_DAYS} days.`,
      shortList(
        'Expired, missed or not current:',
        listed((status) => status === 'red'),
      ),
      shortList(
        'Due soon:',
        listed((status) => status !== 'red' && status !== 'behind'),
      ),
      shortList(
        'Behind pace:',
        listed((status) => status === 'behind'),
      ),
      shortList(
        'Sets not accepted:',
        sorted.flatMap(({ name, sets }) =>
          sets.flatMap((set) => (awaitsAcceptance(set) ? `${name}: ${set.name}` : [])),
        ),
      ),
      shortList(
        'Not synced lately:',
        sorted
          .filter(isSyncStale)
          .map((each) => `${each.name}: ${describeLastSync(each).toLowerCase()}`),
      ),
      `See the board at ${links.board}`,
      `To stop this digest: ${unsubscribeUrl}`,
    ),
  };
}
