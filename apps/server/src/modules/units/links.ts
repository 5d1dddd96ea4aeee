import type { JobContext } from '../../workers/jobs';

export const DIGEST_UNSUBSCRIBE_PATH = '/units/digests/unsubscribe';

/** Where a unit's mails lead. */
export function linksOf({ config: { publicUrl } }: Pick<JobContext, 'config'>, unitId: string) {
  return {
    invitation: `${publicUrl}/app/unit/invitation/${unitId}`,
    set: (setId: string) => `${publicUrl}/app/unit/set/${setId}`,
    readiness: `${publicUrl}/app/readiness`,
    stopDigest: (token: string) => `${publicUrl}${DIGEST_UNSUBSCRIBE_PATH}/${token}`,
    console: `${publicUrl}/console/`,
    board: `${publicUrl}/console/units/${unitId}/board`,
  };
}

export type UnitLinks = ReturnType<typeof linksOf>;
