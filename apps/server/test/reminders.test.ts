import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { startStack } from '@rotorbook/dev/stack';
import { assessLogbook, planReminders } from '@rotorbook/domain';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { edit, push } from './support/syncCalls';

const hawk = anAircraft();
const flight = aFlight({
  aircraftId: hawk.id,
  date: '2026-01-01',
  tailNumber: '0820123',
  notes: 'Brownout at LZ Falcon',
});
// Amber from 31 Jan, and its last day is 2 Mar.
const currency = (name) =>
  aRequirement({ kind: 'currency', name, aircraftIds: [hawk.id], windowDays: 60, warnDays: 30 });
const logbook = aLogbook({
  aircraft: [hawk],
  flights: [flight],
  requirements: [currency('UH-60M currency')],
});
const AMBER_MORNING = '2026-01-31T08:00Z';

let stack, clock;
beforeAll(async () => void (stack = await startStack({ now: () => clock })));
beforeEach(async () => {
  clock = new Date('2026-01-20T15:00Z');
  await stack.context.db('mail_reminders').delete();
});
afterAll(() => stack.stop());

async function subscriber({ timeZone = 'UTC', ...options } = {}) {
  const pilot = await stack.createPilot({ logbook, ...options });
  await stack.context.db('users').where({ id: pilot.id }).update({ time_zone: timeZone });
  await pilot.api.mailReminders.choose(true);
  return pilot;
}

async function mailsBy(moment, { email }) {
  clock = new Date(moment);
  await stack.runJobs();
  return stack.inbox.mails.filter(({ to }) => to === email);
}

it('sends the phone’s plan, once a day, on the aviator’s own morning', async () => {
  const pilot = await subscriber({ timeZone: 'Asia/Seoul' });
  expect(await mailsBy('2026-01-30T08:00+09:00', pilot)).toHaveLength(0);
  expect(await mailsBy('2026-01-31T07:55+09:00', pilot)).toHaveLength(0);
  expect(await mailsBy('2026-01-31T08:00+09:00', pilot)).toHaveLength(1);
  for (const enabled of [false, true]) await pilot.api.mailReminders.choose(enabled);
  expect(await mailsBy('2026-01-31T08:05+09:00', pilot)).toHaveLength(1);
  expect(await mailsBy('2026-02-01T08:00+09:00', pilot)).toHaveLength(1);

  const mails = (await mailsBy('2026-03-02T08:00+09:00', pilot)).reverse();
  const plan = planReminders(assessLogbook(logbook, '2026-01-20'), logbook);
  expect(mails).toMatchObject(
    plan.map(({ title, body }) => ({ subject: title, text: expect.stringContaining(body) })),
  );
  expect(mails[1].subject).toBe('UH-60M currency: last day');
  expect(JSON.stringify(mails)).not.toMatch(/0820123|Falcon/);
});

it('puts a day’s items in one mail, each name on one line', async () => {
  const requirements = [currency('UH-60M\r\nBcc: x@rotorbook.test'), currency('UH-60M\u2028hoist')];
  const pilot = await subscriber({ logbook: { ...logbook, requirements } });

  const [mail, ...others] = await mailsBy(AMBER_MORNING, pilot);
  expect(others).toEqual([]);
  expect(mail.subject).toMatch(/: 30 days left, and 1 more$/);
  expect(mail.text).toContain('\n- UH-60M Bcc: x@rotorbook.test: 30 days left\n');
  expect(mail.text).toContain('\n- UH-60M hoist: 30 days left\n');
});

it('sends nothing until it is chosen, on the afternoon it is chosen, or without access', async () => {
  const undecided = await stack.createPilot({ logbook });
  const lapsed = await subscriber({ entitlement: null });
  expect(await undecided.api.mailReminders.read()).toEqual({ enabled: null });
  expect(await mailsBy(AMBER_MORNING, lapsed)).toEqual([]);
  expect(await mailsBy('2026-01-31T15:00Z', undecided)).toEqual([]);

  await undecided.api.mailReminders.choose(true);
  expect(await mailsBy('2026-01-31T15:05Z', undecided)).toEqual([]);
});

it('sends one mail between two processes', async () => {
  const other = await startStack({ databaseUrl: stack.settings.DATABASE_URL, now: () => clock });
  onTestFinished(other.stop);
  const { email } = await subscriber();
  clock = new Date(AMBER_MORNING);
  await Promise.all([stack.runJobs(), other.runJobs()]);

  const mails = [...stack.inbox.mails, ...other.inbox.mails];
  expect(mails.filter(({ to }) => to === email)).toHaveLength(1);
});

it('after an outage, sends only what is still true', async () => {
  const [grounded, flown] = [await subscriber(), await subscriber()];
  stack.inbox.faults.down = true;
  expect(await mailsBy(AMBER_MORNING, grounded)).toEqual([]);
  await push(flown.api, [edit('flight', aFlight({ aircraftId: hawk.id, date: '2026-01-31' }))]);
  stack.inbox.faults.down = false;

  expect(await mailsBy('2026-01-31T10:00Z', grounded)).toHaveLength(1);
  expect(await mailsBy('2026-01-31T10:05Z', flown)).toEqual([]);
});

it('unsubscribes in one click with no session, but not when a scanner opens the link', async () => {
  const [pilot, other] = [await subscriber(), await subscriber()];
  const [{ unsubscribeUrl, text }] = await mailsBy(AMBER_MORNING, pilot);
  const click = (url) =>
    fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
  expect(text).toContain(unsubscribeUrl);

  expect(await (await fetch(unsubscribeUrl)).text()).toContain('<button>Unsubscribe</button>');
  expect((await click(unsubscribeUrl.slice(0, -1))).status).toBe(404);
  expect(await pilot.api.mailReminders.read()).toEqual({ enabled: true });

  expect(await (await click(unsubscribeUrl)).text()).toContain('E-mail reminders are off');
  expect(await pilot.api.mailReminders.read()).toEqual({ enabled: false });
  expect(await mailsBy('2026-03-02T08:00Z', pilot)).toHaveLength(1);
  expect(await mailsBy('2026-03-02T08:00Z', other)).toHaveLength(2);
});
