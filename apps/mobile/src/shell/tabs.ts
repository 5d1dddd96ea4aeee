import type { IconName } from '@/ui/Icon';

/** The route at the foot of the stack. Every other route in `app/(pilot)` opens over or beside it. */
export const TABS_ROUTE = '(tabs)';

export type Tab = {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  /** Drawn behind the Logbook before it is first opened. */
  drawnAhead?: boolean;
};

export const TABS: readonly Tab[] = [
  { name: 'index', label: 'Logbook', icon: 'book-outline', selectedIcon: 'book' },
  {
    name: 'readiness',
    label: 'Readiness',
    icon: 'shield-checkmark-outline',
    selectedIcon: 'shield-checkmark',
    drawnAhead: true,
  },
  {
    name: 'reports',
    label: 'Reports',
    icon: 'bar-chart-outline',
    selectedIcon: 'bar-chart',
    drawnAhead: true,
  },
  { name: 'profile', label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
];
