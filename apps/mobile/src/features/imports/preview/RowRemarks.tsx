import { View } from 'react-native';

import { space, themed } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';

import type { ChosenRow } from './useRowChoices';

type RowRemarksProps = {
  row: ChosenRow;
  place: string;
  onAtNight: (atNight: boolean) => void;
  onCorrect: () => void;
};

/** What a row matched, what to check on it, and the guess about its hood or weather time. */
export function RowRemarks({
  row: { status, reason, warnings = [], instrument, flight, cells },
  place,
  onAtNight,
  onCorrect,
}: RowRemarksProps) {
  const styles = useStyles();
  const remarks = reason ? [reason, ...warnings] : warnings;
  if (remarks.length === 0 && !instrument && !cells) return null;

  const tone = status === 'new' ? 'amber' : 'secondary';
  const kinds = !flight?.tenths.hood
    ? 'Weather'
    : flight.tenths.weather
      ? 'Hood and weather'
      : 'Hood';
  return (
    <View style={styles.remarks}>
      {remarks.map((remark) => (
        <Row key={remark} gap="xs" align="flex-start">
          <Icon
            name={status === 'new' ? 'warning-outline' : 'information-circle-outline'}
            size={16}
            tone={tone}
          />
          <Text variant="caption" tone={tone} style={styles.words}>
            {remark}
          </Text>
        </Row>
      ))}
      {instrument ? (
        <Row gap="xs" wrap>
          <Icon
            name={instrument.atNight ? 'moon-outline' : 'sunny-outline'}
            size={16}
            tone="secondary"
          />
          <Text variant="caption" tone="secondary" style={styles.words}>
            {kinds} counted as {instrument.atNight ? 'night' : 'day'}
          </Text>
          <TextLink
            label={instrument.atNight ? 'Make it day' : 'Make it night'}
            onPress={() => onAtNight(!instrument.atNight)}
            style={styles.link}
          />
        </Row>
      ) : null}
      {cells ? (
        <Row gap="xs" wrap>
          <Icon name="create-outline" size={16} tone="secondary" />
          <Text variant="caption" tone="secondary" style={styles.words}>
            {flight ? `${place}, as you corrected it` : place}
          </Text>
          <TextLink
            label="Correct"
            aria-label={`Correct ${place}`}
            onPress={onCorrect}
            style={styles.link}
          />
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  remarks: { gap: space.sm, padding: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  link: { marginVertical: -space.sm },
}));
