import { formatWorstCount, type Readiness } from '@rotorbook/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { corners, space, TOUCH_TARGET, type Swatch } from '@/theme';
import { Pill } from '@/ui/Pill';
import { STATUS_ICONS } from '@/ui/statusIcons';
import { Tappable } from '@/ui/Tappable';

type WorstStatusLinkProps = { readiness: Readiness; swatch: Swatch };

export function WorstStatusLink({ readiness, swatch }: WorstStatusLinkProps) {
  const label = formatWorstCount(readiness);
  return (
    <Tappable
      aria-label={`Status: ${label}`}
      onPress={() => router.navigate('/readiness')}
      style={styles.link}
    >
      <Pill label={label} icon={STATUS_ICONS[readiness.status]} swatch={swatch} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes up only the badge's room.
  link: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
  },
});
