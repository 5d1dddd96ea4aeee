import {
  formatDay,
  formatHours,
  formatWeekday,
  noteExcerpt,
  totalTenths,
  type Flight,
} from '@rotorbook/domain';
import { View, type AccessibilityProps } from 'react-native';

import { useFlightPills } from '@/features/flight';
import { useLogbook } from '@/store/logbookStore';
import { space, themed } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';

type FlightCardProps = AccessibilityProps & {
  flight: Flight;
  onPress: () => void;
  /** Marks the flight that is open beside the list. */
  open?: boolean;
  /** Where this search matches the notes, the card shows that part of them. */
  query?: string;
};

export function FlightCard({ flight, open, query = '', ...rest }: FlightCardProps) {
  const styles = useStyles();
  const model = useLogbook(
    (logbook) => logbook.aircraftById.get(flight.aircraftId)?.designation ?? 'Unknown aircraft',
  );
  const pills = useFlightPills(flight);
  const hours = formatHours(totalTenths(flight.tenths));
  const details = [flight.tailNumber, flight.mission, flight.dutyPosition].filter(Boolean);
  const excerpt = noteExcerpt(flight.notes, query);
  const spoken = [
    formatDay(flight.date),
    model,
    `${hours} hours`,
    ...details,
    ...pills.map((pill) => pill.label),
  ];

  return (
    <Card aria-label={spoken.join(', ')} {...rest} style={[styles.card, open && styles.open]}>
      <View style={styles.date}>
        <Text variant="number" maxFontSizeMultiplier={1.4} style={styles.day}>
          {flight.date.slice(-2)}
        </Text>
        <Text variant="badge" weight="regular" tone="secondary" maxFontSizeMultiplier={1.4}>
          {formatWeekday(flight.date)}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.names}>
          <Text weight="bold">{model}</Text>
          <Caption>{details.join('\u00a0· ')}</Caption>
        </View>
        <View style={styles.pills}>
          {/* Keys by position let a reused row keep its pills. */}
          {pills.map((pill, index) => (
            <Pill key={index} {...pill} />
          ))}
        </View>
        <Caption numberOfLines={1}>{excerpt}</Caption>
      </View>
      <Text variant="number" maxFontSizeMultiplier={1.4}>
        {hours}
      </Text>
    </Card>
  );
}

const useStyles = themed(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 10,
  },
  open: { borderColor: colors.actionText, boxShadow: `0 0 0 1px ${colors.actionText}` },
  date: { alignItems: 'center', minWidth: 36 },
  day: { lineHeight: 26 },
  body: { flex: 1, gap: space.xxs },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs },
}));
