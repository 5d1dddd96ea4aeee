import {
  accountIdsSchema,
  accountSchema,
  codeCheckSchema,
  codeRequestSchema,
  revocationSchema,
  signInLinkSchema,
  signInSchema,
} from '@rotorbook/domain';
import { z } from 'zod';

import { networkOf } from '../../http/network';
import { NO_CONTENT, type Routes } from '../../http/routes';
import { accountOf, deleteAccount, deletedAmong, signIn } from './account.service';
import { redeemCode, redeemLink } from './code.service';
import { endEverySession, endSession, revokeSession } from './session.service';
import { mailSignIn } from './signInMail.service';

export const accountRoutes: Routes = async (app, { context }) => {
  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a sign-in code and link',
        description: 'The answer is the same whether or not the address has an account.',
        body: codeRequestSchema,
        response: { 200: z.object({ sent: z.boolean() }) },
      },
    },
    async ({ body, ip, log }) => {
      const logFailure = (err: unknown) => log.warn({ err }, 'sign-in mail not sent');
      await mailSignIn(context, { ...body, network: networkOf(ip) }, logFailure);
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
    '/auth/link',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a mailed link’s key for a session',
        body: signInLinkSchema,
        response: { 200: signInSchema },
      },
    },
    async ({ body }) => {
      await redeemLink(context, body);
      return signIn(context, body.email);
    },
  );

  app.post(
    '/auth/revoke',
    {
      config: { access: 'public' },
      schema: {
        summary: 'End a session whose token is gone',
        description: 'The key is the token’s SHA-256, in hex. An unknown key is no error.',
        body: revocationSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      await revokeSession(context, body.key);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/deleted',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Find which of these accounts were deleted',
        body: accountIdsSchema,
        response: { 200: accountIdsSchema },
      },
    },
    async ({ body }) => ({ userIds: await deletedAmong(context, body.userIds) }),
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
      schema: {
        summary: 'Delete the account and all its data',
        description:
          'It first stops the subscription’s renewal. If the store cannot, the answer is 409 `still_renewing`.',
        response: NO_CONTENT,
      },
    },
    async ({ user }, reply) => {
      await deleteAccount(context, user);
      return reply.status(204).send();
    },
  );
};
