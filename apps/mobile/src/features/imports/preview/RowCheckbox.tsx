import { formatHours, totalTenths, type Tenths } from '@rotorbook/domain';
import { StyleSheet } from 'react-native';

import { timePills } from '@/features/flight';
import { haptic } from '@/services/haptics';
import { corners, space, useTheme } from '@/theme';
import { Caption } from '@/ui/Caption';
import { CheckMark } from '@/ui/CheckMark';
import { Column } from '@/ui/Column';
import { Pill, type PillProps } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

type RowCheckboxProps = {
  title: string;
  verdict: PillProps;
  details: readonly string[];
  tenths: Tenths;
  tags?: readonly string[];
  note?: string;
  ticked: boolean;
  onToggle: () => void;
};

/** A previewed flight, or a total to bring forward, as one checkbox. */
export function RowCheckbox({
  title,
  verdict,
  details,
  tenths,
  tags = [],
  note,
  ticked,
  onToggle,
}: RowCheckboxProps) {
  const { accents } = useTheme();
  const hours = formatHours(totalTenths(tenths));
  const pills = [...timePills(tenths), ...tags.map((label) => ({ label, swatch: accents.action }))];
  const spoken = [
    verdict.label,
    title,
    `${hours} hours`,
    ...details,
    ...pills.map((pill) => pill.label),
  ];
  const toggle = () => {
    haptic('select');
    onToggle();
  };

  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      aria-label={spoken.join(', ')}
      onPress={toggle}
      style={styles.row}
    >
      <CheckMark checked={ticked} />
      <Column gap="xxs" grow>
        <Row gap="xs" wrap>
          <Text weight="bold">{title}</Text>
          <Pill {...verdict} />
        </Row>
        <Caption>{details.join('\u00a0· ')}</Caption>
        <Row gap="xxs" wrap>
          {pills.map((pill, index) => (
            <Pill key={index} {...pill} />
          ))}
        </Row>
        <Caption numberOfLines={1}>{note}</Caption>
      </Column>
      <Text variant="number" tone={ticked ? 'primary' : 'secondary'} maxFontSizeMultiplier={1.4}>
        {hours}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: corners.card,
    outlineOffset: -3,
  },
});
