import {
  type Aircraft,
  type EnteredPart,
  formatHours,
  seatLabel,
  totalTenths,
} from '@rotorbook/domain';
import { useWindowDimensions } from 'react-native';

import { corners, space, themed } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { SectionHeading } from '@/ui/SectionHeading';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { CrewRows } from '../choices/CrewRows';
import type { PartProps } from '../flightForm';

const LEAST_TAB_WIDTH = 96;

type PartsCardProps = PartProps & {
  entered: EnteredPart[];
  /** Whether each part has something to correct. */
  wrong: boolean[];
  aircraft?: Aircraft;
  onShow: (id: string) => void;
  onRemove: () => void;
};

/** A sortie's parts to choose from, over the duty and seat of the one on show. */
export function PartsCard({ entered, wrong, onShow, onRemove, ...crew }: PartsCardProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const number = entered.findIndex(({ id }) => id === crew.part.id) + 1;
  return (
    <Card style={styles.card}>
      <SectionHeading
        title={`Part ${number} of ${entered.length}`}
        action={{ label: 'Remove part', onPress: onRemove }}
        style={styles.heading}
      />
      <Row role="radiogroup" aria-label="Parts" align="stretch" wrap style={styles.tabs}>
        {entered.map(({ id, dutyPosition, crewSeat, tenths }, place) => {
          const selected = id === crew.part.id;
          const hours = `${formatHours(totalTenths(tenths))} h`;
          const seat = crewSeat === 'other' ? [] : [seatLabel(crewSeat)];
          const words = dutyPosition ? [dutyPosition, ...seat] : ['No duty yet'];
          return (
            <Tappable
              key={id}
              role="radio"
              aria-checked={selected}
              aria-label={[`Part ${place + 1}`, hours, ...words].join(', ')}
              onPress={() => onShow(id)}
              style={[
                styles.tab,
                selected && styles.selected,
                { flexBasis: LEAST_TAB_WIDTH * fontScale },
              ]}
            >
              <Row gap="xxs">
                <Text weight="bold" tabular tone={selected ? 'action' : 'primary'}>
                  {hours}
                </Text>
                {wrong[place] && <Icon name="alert-circle" size={16} tone="red" />}
              </Row>
              <Caption numberOfLines={1}>{words.join(' · ')}</Caption>
            </Tappable>
          );
        })}
      </Row>
      <CrewRows {...crew} />
    </Card>
  );
}

const useStyles = themed(({ colors }) => ({
  card: { gap: 6, paddingVertical: space.sm },
  heading: { paddingTop: 0 },
  tabs: { gap: 6, marginBottom: space.xxs },
  tab: {
    flexGrow: 1,
    paddingVertical: 6,
    paddingHorizontal: 10,
    backgroundColor: colors.well,
    borderWidth: 1.5,
    borderColor: colors.well,
    borderRadius: corners.control,
  },
  selected: { backgroundColor: colors.actionTint, borderColor: colors.actionText },
}));
