import { type Day, shareDetail } from '@rotorbook/domain';
import type { JobContext } from '../../../workers/jobs';
import { readLogbook } from '../../logbook/logbook.service';

type Asked = { userId: string; unitId: string; today: Day; day: Day };

export default async function readAviator({ userId, day, ...asked }: Asked, { db }: JobContext) {
  return shareDetail(await readLogbook(db, userId), day, asked);
}
