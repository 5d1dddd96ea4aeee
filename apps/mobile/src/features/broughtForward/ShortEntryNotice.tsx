import { formatDay, formatHours, hoursBeyondEntry, type CarriedEntry } from '@rotorbook/domain';
import { useRouter } from 'expo-router';

import { Notice } from '@/ui/Notice';

/** Speaks up when totals brought forward hide logged hours, as they can after a later import. */
export function ShortEntryNotice({ entry, label, totals, covered }: CarriedEntry) {
  const router = useRouter();
  const missing = hoursBeyondEntry(totals, covered.totals, ['aircraft', 'sim']).reduce(
    (sum, { tenths }) => sum + tenths,
    0,
  );
  if (missing === 0) return null;
  return (
    <Notice
      tone="amber"
      title={`${formatHours(missing)} logged hours are not in your career total`}
      message={`Your ${label} flights through ${formatDay(entry.asOf)} hold more time than the totals brought forward in their place.`}
      action={{ label: 'Check totals', onPress: () => router.push(`/brought-forward/${entry.id}`) }}
    />
  );
}
