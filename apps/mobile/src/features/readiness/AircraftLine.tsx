import {
  countOf,
  formatCurrentThrough,
  requirementShortName,
  STATUS_LABELS,
  type AircraftStatus,
  type AssessedRequirement,
  type Readiness,
  type Status,
} from '@rotorbook/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { corners, space, useTheme } from '@/theme';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { newRequirement, openRequirement } from './readinessRoutes';
import { StatusLine } from './StatusLine';

const LEAST_TILE_WIDTH = 132;
/** The alpha of a tile's outline, to follow a hex colour. */
const FAINT = '55';

type AircraftLineProps = {
  standing: AircraftStatus;
  /** Overdue items, which bear on every aircraft. */
  expired: readonly AssessedRequirement[];
  readiness: Pick<Readiness, 'day' | 'loading'>;
};

export function AircraftLine({ standing, expired, readiness }: AircraftLineProps) {
  const { aircraft, modes, tracksDay, items } = standing;
  const { designation } = aircraft;
  const lapsed = items.filter(
    (item) => item.status === 'red' && !modes.some((mode) => mode.item === item),
  );
  const [problem, ...moreProblems] = [...expired, ...lapsed];
  const lacksDay = !tracksDay && !readiness.loading;

  return (
    <View style={styles.line}>
      <SpaceBetween>
        <Text variant="heading">{designation}</Text>
        {problem && (
          <StatusLine
            status="red"
            label={
              moreProblems.length > 0
                ? `${countOf(moreProblems.length + 1, 'other item')} not current`
                : `${requirementShortName(problem.requirement)} ${problem.label.toLowerCase()}`
            }
          />
        )}
      </SpaceBetween>
      <View style={styles.tiles}>
        {lacksDay && (
          <Tile
            aircraft={designation}
            status="grey"
            heading={`Day · ${STATUS_LABELS.grey}`}
            answer="Add its currency"
            onPress={() => newRequirement('aircraft_currency', aircraft.id)}
          />
        )}
        {modes.map(({ name, item }) => (
          <Tile
            key={name}
            aircraft={designation}
            status={item.status}
            heading={
              readiness.loading
                ? name
                : `${name} · ${item.status === 'green' ? 'Current' : item.label}`
            }
            answer={formatCurrentThrough(item, readiness.day)}
            onPress={() => openRequirement(item.requirement.id)}
          />
        ))}
      </View>
    </View>
  );
}

type TileProps = {
  aircraft: string;
  status: Status;
  heading: string;
  answer: string;
  onPress: () => void;
};

function Tile({ aircraft, status, heading, answer, onPress }: TileProps) {
  const { tint, text } = useTheme().accents[status];
  const { fontScale } = useWindowDimensions();
  return (
    <Tappable
      aria-label={`${aircraft}, ${heading}, ${answer}`}
      onPress={onPress}
      style={[
        styles.tile,
        {
          flexBasis: LEAST_TILE_WIDTH * fontScale,
          backgroundColor: tint,
          borderColor: text + FAINT,
        },
      ]}
    >
      <StatusLine status={status} label={heading} />
      <Text weight="bold">{answer}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corners.control,
  },
});
