import { Linking } from 'react-native';

import type { ReminderPermission } from '@/services/reminders.types';
import { turnOnReminders, useReminderPermission } from '@/store/reminderStore';
import { ListRow, type ListRowProps } from '@/ui/ListRow';

const WHEN = 'When an item turns amber, and on its last day';
const openSettings = () => void Linking.openSettings();

const STATES: Record<ReminderPermission, Partial<ListRowProps>> = {
  on: { value: 'On', subtitle: WHEN, onPress: openSettings },
  off: { value: 'Off', subtitle: WHEN, onPress: () => void turnOnReminders() },
  blocked: { value: 'Off', subtitle: 'Allow notifications in Settings', onPress: openSettings },
  unavailable: { subtitle: 'Sent by the phone and tablet app' },
};

export function ReminderRow() {
  const permission = useReminderPermission((state) => state.permission);
  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      {...(permission && STATES[permission])}
    />
  );
}
