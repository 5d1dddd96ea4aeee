import { formatDay, formatHours, hoursBeyondEntry, type CarriedEntry } from '@rotorbook/domain';
import { useRouter } from 'expo-router';

import { Notice } from '@/ui/Notice';

/** Totals that are less than the flights they cover are probably mistyped or misdated. */
export function ShortEntryNotice({ entry, label, totals, covered }: CarriedEntry) {
  const router = useRouter();
  const beyond = hoursBeyondEntry(totals, covered.totals, ['aircraft', 'sim']).reduce(
    (sum, { tenths }) => sum + tenths,
    0,
  );
  if (beyond === 0) return null;
  return (
    <Notice
      title={`Your ${label} totals are ${formatHours(beyond)} h under what is logged`}
      message={`Your career counts every logged hour through ${formatDay(entry.asOf)}. The figures or the date brought forward may be wrong.`}
      action={{ label: 'Check totals', onPress: () => router.push(`/brought-forward/${entry.id}`) }}
    />
  );
}
