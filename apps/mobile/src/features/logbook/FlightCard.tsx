import {
  type Flight,
  formatDay,
  formatHours,
  formatSeat,
  formatWeekday,
  type ListedFlight,
  noteExcerpt,
  seatLabel,
  sortieTenths,
  totalTenths,
} from '@rotorbook/domain';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { timePills } from '@/features/flight';
import { useLogbook } from '@/store/logbookStore';
import { space, themed } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { CheckMark } from '@/ui/CheckMark';
import { Pill, type PillProps } from '@/ui/Pill';
import { Text } from '@/ui/Text';

import { useTagPills } from './useTagPills';

type FlightCardProps = AccessibilityProps & {
  flight: ListedFlight;
  onPress: () => void;
  /** Marks the flight that is open beside the list. */
  open?: boolean;
  /** Where this search matches the notes, the card shows that part of them. */
  query?: string;
  /** Makes the card a checkbox, while flights are being selected. */
  checked?: boolean;
};

/** Front and back are different jobs. Left and right matter only between a sortie's parts. */
function crewOfFlight({ dutyPosition, crewSeat }: Flight): string[] {
  return crewSeat === 'left' || crewSeat === 'right'
    ? [dutyPosition]
    : [dutyPosition, formatSeat(crewSeat)];
}

function crewOfPart({ dutyPosition, crewSeat }: Flight): string {
  return crewSeat === 'other' ? dutyPosition : `${dutyPosition} · ${seatLabel(crewSeat)}`;
}

export function FlightCard({ flight, open, query = '', checked, ...rest }: FlightCardProps) {
  const { parts, only, counted, date } = flight;
  const styles = useStyles();
  const model = useLogbook(
    (logbook) => logbook.aircraftById.get(flight.aircraftId)?.designation ?? 'Unknown aircraft',
  );
  const tagPills = useTagPills(flight);

  const inParts = (field: 'mission' | 'route' | 'notes') =>
    [...new Set(parts.map((part) => part[field]))].filter(Boolean);
  const details = [
    flight.tailNumber,
    ...inParts('mission'),
    ...(only ? crewOfFlight(only) : []),
  ].filter(Boolean);
  const lines = only
    ? []
    : parts.map((part) => ({ part, crew: crewOfPart(part), pills: timePills(part.tenths) }));
  const pills = only ? [...timePills(only.tenths), ...tagPills] : tagPills;
  const route = inParts('route').join(' · ');
  const hours = formatHours(flight.tenths);
  const whole =
    counted.length < parts.length && `of ${formatHours(totalTenths(sortieTenths(parts)))}`;
  const spoken = [
    formatDay(date),
    model,
    whole ? `${hours} ${whole} hours` : `${hours} hours`,
    ...details,
    ...inParts('route'),
    ...lines.flatMap((line) => [line.crew, ...line.pills.map((pill) => pill.label)]),
    ...pills.map((pill) => pill.label),
  ];

  return (
    <Card
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={spoken.join(', ')}
      {...rest}
      style={[styles.card, open && styles.open]}
    >
      {checked !== undefined && <CheckMark checked={checked} />}
      <View style={styles.date}>
        <Text variant="number" maxFontSizeMultiplier={1.4} style={styles.day}>
          {date.slice(-2)}
        </Text>
        <Text variant="badge" weight="regular" tone="secondary" maxFontSizeMultiplier={1.4}>
          {formatWeekday(date)}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.names}>
          <Text weight="bold">{model}</Text>
          <Caption>{details.join('\u00a0· ')}</Caption>
        </View>
        {route !== '' && <Caption numberOfLines={1}>{route}</Caption>}
        {lines.map((line, place) => (
          <PillLine key={place} pills={line.pills}>
            <Caption
              weight="semibold"
              tone={counted.includes(line.part) ? 'primary' : 'secondary'}
              style={styles.crew}
            >
              {line.crew}
            </Caption>
          </PillLine>
        ))}
        {pills.length > 0 && <PillLine pills={pills} />}
        {query !== '' && (
          <Caption numberOfLines={1}>{noteExcerpt(inParts('notes').join(' '), query)}</Caption>
        )}
      </View>
      <Text variant="number" align="right" maxFontSizeMultiplier={1.4}>
        {hours}
        {whole && <Caption weight="regular">{`\n${whole}`}</Caption>}
      </Text>
    </Card>
  );
}

function PillLine({ pills, children }: { pills: PillProps[]; children?: ReactNode }) {
  return (
    <View style={useStyles().pills}>
      {children}
      {/* Keys by position let a reused row keep its pills. */}
      {pills.map((pill, index) => (
        <Pill key={index} {...pill} />
      ))}
    </View>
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
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xxs },
  crew: { minWidth: 68 },
}));
