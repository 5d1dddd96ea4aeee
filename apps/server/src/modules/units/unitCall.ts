import { idSchema } from '@rotorbook/domain';
import { z } from 'zod';

import type { User } from '../account/account.types';

/** Who is asking, and about which unit. */
export type UnitCall = { user: User; unitId: string };

export const unitParams = z.object({ id: idSchema('This is not the address of a unit.') });

export function callOf({ user, params }: { user: User; params: { id: string } }): UnitCall {
  return { user, unitId: params.id };
}
