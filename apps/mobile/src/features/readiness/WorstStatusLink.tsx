import { formatWorstCount, linesNeedingAttention, type Readiness } from '@rotorbook/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { corners, space, TOUCH_TARGET, type Swatch } from '@/theme';
import { Pill } from '@/ui/Pill';
import { STATUS_ICONS } from '@/ui/statusIcons';
import { Tappable } from '@/ui/Tappable';

import { showToday } from './useOtherDay';

function openReadiness(): void {
  showToday();
  router.navigate('/readiness');
}

type WorstStatusLinkProps = { readiness: Readiness; swatch: Swatch };

/** Names what most needs attention or, with all in order, counts what is good. */
export function WorstStatusLink({ readiness, swatch }: WorstStatusLinkProps) {
  const [worst] = readiness.loading ? [] : linesNeedingAttention(readiness);
  const named = worst && `${worst.title} · ${worst.badge}`;
  const count = formatWorstCount(readiness);
  return (
    <Tappable
      aria-label={named ? `Status: ${count}. ${named}` : `Status: ${count}`}
      onPress={openReadiness}
      style={styles.link}
    >
      <Pill label={named ?? count} icon={STATUS_ICONS[readiness.status]} swatch={swatch} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes up only the badge's room.
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
  },
});
