import { formatWorstCount, type Readiness, type SummaryLine } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { AppThemeContext, corners, space, TOUCH_TARGET } from '@/theme';
import { Pill } from '@/ui/Pill';
import { STATUS_ICONS } from '@/ui/statusIcons';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { showToday } from './useOtherDay';

function openReadiness(): void {
  showToday();
  router.navigate('/readiness');
}

type WorstStatusLinkProps = { readiness: Readiness; worst?: SummaryLine };

/** Names what most needs attention or, with all in order, counts what is good. */
export function WorstStatusLink({ readiness, worst }: WorstStatusLinkProps) {
  // Not the hero's own colours, so that in daylight the badge is bright against the navy.
  const swatch = useContext(AppThemeContext).accents[readiness.status];
  const count = formatWorstCount(readiness);
  return (
    <Tappable
      aria-label={`Status: ${count}${worst ? `. ${worst.title} ${worst.badge}` : ''}`}
      onPress={openReadiness}
      style={styles.link}
    >
      {worst && <Text weight="semibold">{worst.title}</Text>}
      <Pill label={worst?.badge ?? count} icon={STATUS_ICONS[readiness.status]} swatch={swatch} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes up only the badge's room.
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
    marginHorizontal: -space.xs,
    paddingVertical: 10,
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
  },
});
