import type { ServerContext } from '../../../context';
import type { Caller } from '../../../fairQueue';
import { judgeInTurns } from '../judging/judgements.service';
import { aviatorsInView } from './aviators.service';
import type { Views } from './views.worker';

const NEED_NO_JUDGEMENTS: readonly (keyof Views)[] = ['aviator', 'hours'];

/** Has a view assembled in a job process, which reads afresh who may be seen. */
export async function readView<Name extends keyof Views>(
  context: ServerContext,
  name: Name,
  { caller, ...view }: Parameters<Views[Name]>[1] & { caller?: Caller },
  query?: Parameters<Views[Name]>[2],
): Promise<Awaited<ReturnType<Views[Name]>>> {
  const asker = caller ?? { userId: view.user.id };
  if (!NEED_NO_JUDGEMENTS.includes(name)) {
    await judgeInTurns(context, (await aviatorsInView(context, view)).aviators, asker);
  }
  const assembled = await context.workers.run('unitViews', { name, view, query }, asker);
  return assembled as Awaited<ReturnType<Views[Name]>>;
}
