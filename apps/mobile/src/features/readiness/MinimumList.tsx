import type { AssessedRequirement } from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';
import { useHasColumns } from '@/ui/usePane';

import { MinimumRow } from './MinimumRow';

type MinimumListProps = { minimums: readonly AssessedRequirement[] };

export function MinimumList({ minimums }: MinimumListProps) {
  const inPairs = useHasColumns() && minimums.length > 1;
  return (
    <View style={styles.list}>
      {minimums.map((item) => (
        <View key={item.requirement.id} style={inPairs ? styles.half : styles.whole}>
          <MinimumRow item={item} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  whole: { width: '100%' },
  half: { width: '48%' },
});
