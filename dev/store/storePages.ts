import {
  describeEntitlement,
  PLAN_LABELS,
  PLAN_UNITS,
  checkoutRequestSchema,
} from '@rotorbook/domain';
import type { Subscription } from '@rotorbook/server/gateways/store.contract';
import { sendPage } from '@rotorbook/server/http/page';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { z } from 'zod';

import type { Ledger } from './ledger';
import { localPlans, paidUp } from './plans';

const manageVisit = z.object({ email: z.string(), returnUrl: z.url() });
const checkoutVisit = checkoutRequestSchema.extend(manageVisit.shape);
const choice = z.object({ choice: z.string() });

const CHECKOUT_CHOICES = { paid: 'Pay', declined: 'Decline the payment', closed: 'Close checkout' };

const endingNow = () => ({ currentPeriodEnd: new Date().toISOString() });

const MANAGE_CHOICES: Record<string, (held: Subscription) => Partial<Subscription>> = {
  'Pay for another period': (held) => paidUp(held.kind),
  'Cancel at period end': () => ({ willRenew: false }),
  'Cancel now': () => ({ status: 'canceled', willRenew: false, ...endingNow() }),
  'Fall past due': () => ({ status: 'past_due', ...endingNow() }),
  Expire: () => ({ status: 'expired', willRenew: false, ...endingNow() }),
};

const button = (value: string, label = value) =>
  html`<button name="choice" value="${value}">${label}</button>`;

function readCheckout(query: unknown) {
  const visit = checkoutVisit.parse(query);
  const plan = localPlans(visit.locale).find(({ id }) => id === visit.planId);
  if (!plan) throw new Error(`The local store has no plan ${visit.planId}`);
  return { ...visit, plan };
}

/** The pages that a real store would host. No money moves. */
export function addStorePages(app: FastifyInstance, ledger: Ledger): void {
  app.get('/checkout', (request, reply) => {
    const { email, plan } = readCheckout(request.query);
    return sendPage(
      reply,
      'Local store checkout',
      html`<form method="post">
        <h2>${PLAN_LABELS[plan.period]}: ${plan.localizedPrice} a ${PLAN_UNITS[plan.period]}</h2>
        <p>For ${email}. No money moves here.</p>
        !${Object.entries(CHECKOUT_CHOICES).map(([value, label]) => button(value, label))}
      </form>`,
    );
  });

  app.post('/checkout', async (request, reply) => {
    const { email, plan, returnUrl } = readCheckout(request.query);
    const outcome = choice.parse(request.body).choice;
    if (outcome === 'paid') await ledger.change(email, paidUp(plan.period));
    const back = new URL(returnUrl);
    back.searchParams.set('checkout', outcome);
    return reply.redirect(back.href, 303);
  });

  app.get('/manage', (request, reply) => {
    const { email, returnUrl } = manageVisit.parse(request.query);
    const held = ledger.find(email);
    return sendPage(
      reply,
      'Local store subscription',
      html`<form method="post">
          <h2>${held ? describeEntitlement(held) : 'No subscription'}</h2>
          <p>${email}</p>
          !${held ? Object.keys(MANAGE_CHOICES).map((label) => button(label)) : ''}
        </form>
        <a href="${returnUrl}">Back to Rotorbook</a>`,
    );
  });

  app.post('/manage', async (request, reply) => {
    const { email } = manageVisit.parse(request.query);
    const held = ledger.find(email);
    const changeOf = MANAGE_CHOICES[choice.parse(request.body).choice];
    if (held && changeOf) await ledger.change(email, changeOf(held));
    return reply.redirect(request.url, 303);
  });
}
