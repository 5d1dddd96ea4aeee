import { useContext } from 'react';

import { OpenIdContext } from '@/shell/usePaneLayout';
import { themed } from '@/theme';

/** Tints the row whose detail stands beside the dashboard. */
export function useOpenStyle(id: string) {
  const styles = useStyles();
  return useContext(OpenIdContext) === id && styles.open;
}

const useStyles = themed(({ colors }) => ({
  open: { backgroundColor: colors.actionTint },
}));
