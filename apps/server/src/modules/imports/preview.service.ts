import { Readable } from 'node:stream';

import { latestDayOnEarth } from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import type { User } from '../account/account.types';
import { findLive, inSnapshot } from '../logbook/logbook.queries';
import { todayOf } from '../logbook/logbook.service';
import { findPackedFlown } from './flown.queries';
import { headingsDigest } from './headings';
import { findColumnMatches, findRevision, saveColumnMatches } from './imports.queries';
import type { ParseRequest } from './imports.types';

/** The preview as JSON. Nothing of the files is kept but how the pilot matched their columns. */
export async function previewFiles(
  context: ServerContext,
  user: User,
  request: ParseRequest,
): Promise<Readable> {
  const { db, workers, now } = context;
  const { remembered, ...saved } = await inSnapshot(db, async (snapshot) => ({
    revision: await findRevision(snapshot, user.id),
    profileName: (await findLive(snapshot, user.id, 'profile'))[0]?.displayName ?? '',
    aircraft: await findLive(snapshot, user.id, 'aircraft'),
    packedFlights: await findPackedFlown(snapshot, user.id),
    remembered: await findColumnMatches(snapshot, user.id),
  }));
  const chosen = new Map(
    request.choices.columns.map((match) => [headingsDigest(match.headings), match]),
  );

  const preview = await workers.run('imports', {
    ...request,
    ...saved,
    today: todayOf(context, user),
    latestDay: latestDayOnEarth(now()),
    matches: new Map([...remembered, ...chosen]),
  });
  await saveColumnMatches(db, user.id, chosen, now());
  return Readable.from(preview, { objectMode: false });
}
