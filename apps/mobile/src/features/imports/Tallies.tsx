import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

type TalliesProps = { tallies: readonly { count: string; note: string; failed?: boolean }[] };

/** A few counts side by side, for a hero. */
export function Tallies({ tallies }: TalliesProps) {
  return (
    <Row gap="lg" wrap>
      {tallies.map(({ count, note, failed }) => (
        <Column key={count + note} gap="none">
          <Text weight="bold" tone={failed ? 'red' : 'primary'}>
            {count}
          </Text>
          <Caption tabular>{note}</Caption>
        </Column>
      ))}
    </Row>
  );
}
