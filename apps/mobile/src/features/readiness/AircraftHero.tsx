import {
  formatDay,
  formatWeekday,
  linesNeedingAttention,
  type Readiness,
  type SummaryLine,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useToday } from '@/store/useToday';
import { space, themed, TOUCH_TARGET } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Hero } from '@/ui/Hero';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { AircraftLine } from './AircraftLine';
import { openLine } from './readinessRoutes';
import { StatusLine } from './StatusLine';

const MOST_OTHER_LINES = 3;

/** What is red, amber or grey and has no tile. With nothing else to show, what runs out next. */
function otherLines(readiness: Readiness): SummaryLine[] {
  const inTiles = readiness.aircraft.flatMap(({ modes }) =>
    modes.map(({ item }) => item.requirement.id),
  );
  const others = linesNeedingAttention(readiness).filter(
    ({ kind, id, status }) => status !== 'green' && kind !== 'aircraft' && !inTiles.includes(id),
  );
  return others.length + readiness.aircraft.length > 0 ? others : readiness.lines.slice(0, 1);
}

type AircraftHeroProps = { readiness: Readiness; onCheckDay: () => void };

/** The answer first: how long the pilot is current in each aircraft, and what else is due. */
export function AircraftHero({ readiness, onCheckDay }: AircraftHeroProps) {
  const today = useToday();
  const { day, aircraft, items, lines } = readiness;
  const others = readiness.loading ? [] : otherLines(readiness);
  const expired = items.filter(
    ({ requirement, status, civil }) =>
      requirement.kind === 'readiness_item' && status === 'red' && !civil,
  );

  return (
    <Hero
      role="group"
      aria-label="Where you stand"
      eyebrow={`${day === today ? 'Today' : formatWeekday(day)}, ${formatDay(day, today)}`}
      corner={<Caption>By what you track</Caption>}
      actions={[
        { label: 'What to fly next', onPress: () => router.push('/requirement/fly-next') },
        { label: 'Check another day', onPress: onCheckDay },
      ]}
    >
      {lines.length === 0 && <Text tone="secondary">No Army requirement is tracked yet.</Text>}
      {aircraft.map((each) => (
        <AircraftLine
          key={each.aircraft.id}
          standing={each}
          expired={expired}
          readiness={readiness}
        />
      ))}
      {others.length > 0 && <OtherLines lines={others} />}
    </Hero>
  );
}

function OtherLines({ lines }: { lines: readonly SummaryLine[] }) {
  const styles = useStyles();
  const more = lines.length - MOST_OTHER_LINES;
  return (
    <View style={more <= 0 && styles.lastLines}>
      {lines.slice(0, MOST_OTHER_LINES).map((line) => (
        <Tappable key={line.id} onPress={() => openLine(line)} style={styles.line}>
          <Text weight="semibold">{line.title}</Text>
          <StatusLine status={line.status} label={line.badge} />
        </Tappable>
      ))}
      {more > 0 && <Caption>{`and ${more} more`}</Caption>}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  lastLines: { marginBottom: -space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xxs,
    borderTopWidth: 1,
    borderColor: colors.onHeroWell,
  },
}));
