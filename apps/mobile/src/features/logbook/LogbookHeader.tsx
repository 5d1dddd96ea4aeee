import { router } from 'expo-router';

import { SelectButton } from '@/features/bulkEdit';
import { TabHeader } from '@/shell/TabHeader';
import { useLogbook } from '@/store/logbookStore';
import { themed } from '@/theme';
import { IconButton } from '@/ui/IconButton';

type LogbookHeaderProps = {
  /** The count and hours of every flight, once they have all arrived. */
  tally: string | null;
  /** Set while the hero, which has the usual Log flight, is away. */
  offersLog: boolean;
  /** Left out while there is nothing to select. */
  onSelect?: () => void;
};

export function LogbookHeader({ tally, offersLog, onSelect }: LogbookHeaderProps) {
  const styles = useStyles();
  // With hours brought forward, the career in Reports is more than these flights.
  const suffix = useLogbook((logbook) => (logbook.broughtForward.length > 0 ? ' logged here' : ''));
  return (
    <TabHeader
      title="Logbook"
      subtitle={tally ? `${tally}${suffix}` : 'Loading…'}
      actions={
        <>
          {onSelect && <SelectButton onPress={onSelect} />}
          <IconButton
            icon="download-outline"
            label="Import flights"
            onPress={() => router.push('/import')}
          />
          {offersLog && (
            <IconButton
              icon="add"
              label="Log flight"
              variant="plain"
              tone="onAction"
              style={styles.log}
              onPress={() => router.push('/flight/new')}
            />
          )}
        </>
      }
    />
  );
}

const useStyles = themed(({ colors }) => ({
  log: { backgroundColor: colors.actionFill },
}));
