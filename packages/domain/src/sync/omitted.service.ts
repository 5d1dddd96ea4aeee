import { isSimulatorModel } from '../aircraft/aircraft.service';
import type { Day } from '../day/day.types';
import type { KindedRecord } from '../record/record.kinds';
import type { Ledger } from './ledger.service';

/** Three fields bear on status, so a client that leaves one out does not get its plain default. */
export function fillOmitted(
  read: KindedRecord,
  sent: unknown,
  { ledger, madeOn }: { ledger: Ledger; madeOn: () => Day },
): KindedRecord {
  const { kind, record } = read;
  const given = sent as Record<string, unknown>;
  if (kind === 'requirement' && record.createdOn === null) {
    const createdOn = ledger.find(kind, record.id)?.record.createdOn ?? madeOn();
    return { kind, record: { ...record, createdOn } };
  }
  if (kind === 'aircraft' && typeof given.simulator !== 'boolean') {
    const simulator =
      ledger.find(kind, record.id)?.record.simulator ?? isSimulatorModel(record.designation);
    return { kind, record: { ...record, simulator } };
  }
  if (kind === 'flight' && given.sortieId === undefined) {
    const sortieId = ledger.find(kind, record.id)?.record.sortieId ?? null;
    return { kind, record: { ...record, sortieId } };
  }
  return read;
}
