import { accountSchema, codeCheckSchema, codeRequestSchema, signInSchema } from '@rotorbook/domain';
import { z } from 'zod';

import { networkOf } from '../../http/network';
import { NO_CONTENT, type Routes } from '../../http/routes';
import { accountOf, deleteAccount, signIn } from './account.service';
import { mailCode, redeemCode } from './code.service';
import { endEverySession, endSession } from './session.service';

export const accountRoutes: Routes = async (app, { context }) => {
  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a sign-in code',
        description: 'The answer is the same whether or not the address has an account.',
        body: codeRequestSchema,
        response: { 200: z.object({ sent: z.boolean() }) },
      },
    },
    async ({ body, ip }) => {
      await mailCode(context, body.email, networkOf(ip));
      return { sent: true };
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a code for a session',
        body: codeCheckSchema,
        response: { 200: signInSchema },
      },
    },
    async ({ body, ip }) => {
      await redeemCode(context, body, networkOf(ip));
      return signIn(context, body.email);
    },
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'session' },
      schema: { summary: 'End this session', response: NO_CONTENT },
    },
    async ({ user, sessionId }, reply) => {
      await endSession(context, user.id, sessionId);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/sign-out-everywhere',
    {
      config: { access: 'session' },
      schema: { summary: 'End every session of this account', response: NO_CONTENT },
    },
    async ({ user }, reply) => {
      await endEverySession(context, user.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/account',
    {
      config: { access: 'session' },
      schema: { summary: 'Read the account and its entitlement', response: { 200: accountSchema } },
    },
    ({ user }) => accountOf(context, user),
  );

  app.delete(
    '/account',
    {
      config: { access: 'session' },
      schema: { summary: 'Delete the account and all its data', response: NO_CONTENT },
    },
    async ({ user }, reply) => {
      await deleteAccount(context, user);
      return reply.status(204).send();
    },
  );
};
