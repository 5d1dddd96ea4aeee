import type { Api } from '@rotorbook/client';
import { countOf, recordsTakingTheirs, type Comparison, type Difference } from '@rotorbook/domain';

import { reportFailure } from '@/services/crashReports';
import { deliverFile } from '@/services/downloads';
import { newId } from '@/services/ids';
import { confirm } from '@/store/confirmStore';
import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';
import { showToast } from '@/store/toastStore';
import { TAG_COLORS } from '@/theme';

function confirmDeleting(count: number): Promise<boolean> {
  const flights = countOf(count, 'flight');
  return confirm({
    title: `Delete ${flights}?`,
    message: `The file does not have ${count > 1 ? 'them' : 'it'}. If you did fly, keep yours and tell flight operations.`,
    confirmLabel: `Delete ${flights}`,
    destructive: true,
  });
}

/** Makes the logbook say what the file does. False if the pilot backs out of a deletion. */
export async function takeTheirs(differences: readonly Difference[]): Promise<boolean> {
  const deleted = differences.filter(({ kind }) => kind === 'only_logbook').length;
  if (deleted > 0 && !(await confirmDeleting(deleted))) return false;

  const logbook = useLogbook.getState();
  const stamp = () => ({ id: newId(), updatedAt: new Date().toISOString(), deleted: false });
  const records = recordsTakingTheirs(differences, { logbook, stamp, tagColors: TAG_COLORS });
  await saveWithUndo(
    `${countOf(differences.length, 'change')} saved`,
    records.map(({ kind, record }) => ({ kind, fields: record, deleted: record.deleted }) as Edit),
  );
  return true;
}

export async function shareDifferences(api: Api, comparison: Comparison, filename: string) {
  const { from, to, totals, differences } = comparison;
  try {
    const content = await api.imports.differencesPdf({ filename, from, to, totals, differences });
    const pdf = { filename: `rotorbook-differences-${to}.pdf`, type: 'pdf', content } as const;
    if ((await deliverFile(pdf)) === 'saved') showToast('PDF downloaded');
  } catch (error) {
    reportFailure(error, 'report');
    throw error;
  }
}
