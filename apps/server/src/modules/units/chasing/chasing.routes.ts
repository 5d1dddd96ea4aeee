import { chosenAviatorsSchema, digestChoiceSchema, reminderReportSchema } from '@rotorbook/domain';
import { NO_CONTENT, type Routes } from '../../../http/routes';
import { unsubscribeRoutes } from '../../unsubscribe/unsubscribe.routes';
import { DIGEST_UNSUBSCRIBE_PATH } from '../links';
import { callOf, CHOSEN_BODY_BYTES, unitParams } from '../unitCall';
import { chooseDigest, stopDigest } from './digest.service';
import { remindAviators } from './remind.service';

export const chasingRoutes: Routes = async (app, { context }) => {
  app.post(
    '/units/:id/reminders',
    {
      config: { bulky: true },
      bodyLimit: CHOSEN_BODY_BYTES,
      schema: {
        summary: 'Mail aviators what they have due',
        description:
          'Each gets at most one on a day of their own calendar, from all units together.',
        params: unitParams,
        body: chosenAviatorsSchema,
        response: { 200: reminderReportSchema },
      },
    },
    (request) => remindAviators(context, callOf(request), request.body.userIds),
  );

  app.patch(
    '/units/:id/digest',
    {
      schema: {
        summary: 'Turn your weekly digest of a unit on or off',
        params: unitParams,
        body: digestChoiceSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await chooseDigest(context, callOf(request), request.body);
      return reply.status(204).send();
    },
  );

  app.register(unsubscribeRoutes, {
    path: DIGEST_UNSUBSCRIBE_PATH,
    name: 'Weekly digests',
    effect:
      'Rotorbook will no longer write to you about this unit on Mondays. You stay its manager.',
    setting: { name: 'the unit’s Settings', path: '/console/' },
    unsubscribe: (token) => stopDigest(context, token),
  });
};
