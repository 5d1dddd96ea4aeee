import { usePathname } from 'expo-router';

import { themed } from '@/theme';

/** Tints the row whose detail stands beside the dashboard. */
export function useOpenStyle(id: string) {
  const styles = useStyles();
  return usePathname().startsWith(`/requirement/${id}`) && styles.open;
}

const useStyles = themed(({ colors }) => ({
  open: { backgroundColor: colors.actionTint },
}));
