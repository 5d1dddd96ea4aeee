import { ListRow } from '@/ui/ListRow';
import { SwitchRow } from '@/ui/SwitchRow';

import { useMailReminders } from './useMailReminders';

const ROW = { icon: 'mail-outline', title: 'E-mail reminders' } as const;
const WHEN = 'When an item turns amber, and on its last day';

export function MailRemindersRow() {
  const { query, choose, saving } = useMailReminders();
  if (query.data) {
    const enabled = saving ?? query.data.enabled ?? false;
    return <SwitchRow {...ROW} subtitle={WHEN} value={enabled} onChange={choose} />;
  }
  if (!query.isError) return <ListRow {...ROW} subtitle={WHEN} busy />;
  return (
    <ListRow
      {...ROW}
      subtitle="Needs a connection. Tap to try again."
      chevron={false}
      onPress={() => void query.refetch()}
    />
  );
}
