import {
  assignedSetSchema,
  chosenAviatorsSchema,
  idSchema,
  issuedAdjustmentSchema,
  newSetSchema,
  requirementSetSchema,
  setAcceptanceSchema,
  setChangeSchema,
} from '@rotorbook/domain';
import { z } from 'zod';

import { NO_CONTENT, type Routes } from '../../../http/routes';
import { aviatorParams, callOf, CHOSEN_BODY_BYTES, unitParams } from '../unitCall';
import { acceptSet, dismissNews, readOwnSet } from './acceptance.service';
import { adjustForAviator } from './adjustments.service';
import { assignSet, changeSet, createSet, setsOf, withdrawSet } from './sets.service';

const SETS = '/units/:id/requirement-sets';
const SET = `${SETS}/:setId`;
const SET_BODY_BYTES = 512 * 1024;

const setParams = unitParams.extend({ setId: idSchema('This is not the address of a set.') });
const onSet = { params: setParams, response: NO_CONTENT };

export const setsRoutes: Routes = async (app, { context }) => {
  app.get(
    SETS,
    {
      schema: {
        summary: 'List a unit’s requirement sets',
        params: unitParams,
        response: { 200: z.object({ sets: z.array(requirementSetSchema) }) },
      },
    },
    async (request) => ({ sets: await setsOf(context, callOf(request)) }),
  );

  app.post(
    SETS,
    {
      bodyLimit: SET_BODY_BYTES,
      schema: {
        summary: 'Create a requirement set',
        description: 'A requirement names its aircraft by model and its tag by name.',
        params: unitParams,
        body: newSetSchema,
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    (request) => createSet(context, callOf(request), request.body),
  );

  app.patch(
    SET,
    {
      bodyLimit: SET_BODY_BYTES,
      schema: {
        ...onSet,
        summary: 'Change a requirement set',
        description:
          'A new figure applies at once. A new requirement, or a change to what one counts, waits for each aviator’s acceptance.',
        body: setChangeSchema,
      },
    },
    async (request, reply) => {
      await changeSet(context, callOf(request), { ...request.body, ...request.params });
      return reply.status(204).send();
    },
  );

  app.delete(
    SET,
    { schema: { ...onSet, summary: 'Withdraw a set from everyone and delete it' } },
    async (request, reply) => {
      await withdrawSet(context, callOf(request), request.params);
      return reply.status(204).send();
    },
  );

  app.post(
    `${SET}/assign`,
    {
      bodyLimit: CHOSEN_BODY_BYTES,
      schema: { ...onSet, summary: 'Assign a set to aviators', body: chosenAviatorsSchema },
    },
    async (request, reply) => {
      await assignSet(context, callOf(request), { ...request.body, ...request.params });
      return reply.status(204).send();
    },
  );

  app.post(
    `${SET}/withdraw`,
    {
      bodyLimit: CHOSEN_BODY_BYTES,
      schema: { ...onSet, summary: 'Withdraw a set from aviators', body: chosenAviatorsSchema },
    },
    async (request, reply) => {
      await withdrawSet(context, callOf(request), { ...request.body, ...request.params });
      return reply.status(204).send();
    },
  );

  app.post(
    '/units/:id/aviators/:userId/adjustments',
    {
      schema: {
        summary: 'Prorate or waive issued minimums for one aviator',
        description: '`requirementIds` are those of the aviator’s roster items.',
        params: aviatorParams,
        body: issuedAdjustmentSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await adjustForAviator(context, callOf(request), request.params.userId, request.body);
      return reply.status(204).send();
    },
  );

  app.get(
    SET,
    {
      schema: {
        summary: 'Read a set that is assigned to you',
        params: setParams,
        response: { 200: assignedSetSchema },
      },
    },
    (request) => readOwnSet(context, callOf(request), request.params.setId),
  );

  app.post(
    `${SET}/accept`,
    {
      schema: {
        ...onSet,
        summary: 'Accept a set that is assigned to you',
        description: 'Its requirements are added to your logbook, with any model or tag they need.',
        body: setAcceptanceSchema.nullish(),
      },
    },
    async (request, reply) => {
      await acceptSet(context, callOf(request), { ...request.body, ...request.params });
      return reply.status(204).send();
    },
  );

  app.delete(
    `${SET}/news`,
    { schema: { ...onSet, summary: 'Mark the changes to your set as read' } },
    async (request, reply) => {
      await dismissNews(context, callOf(request), request.params.setId);
      return reply.status(204).send();
    },
  );
};
