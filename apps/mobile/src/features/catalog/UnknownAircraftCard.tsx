import { saveWithUndo } from '@/store/saveWithUndo';
import { useLogbook } from '@/store/logbookStore';
import { toastFailure } from '@/store/toastStore';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

/** Asks about an aircraft whose name says nothing, as from an import. It goes once answered. */
export function UnknownAircraftCard() {
  const unknown = useLogbook(({ aircraft }) => aircraft.find(({ civil }) => civil === null));
  if (!unknown) return null;

  const { id, designation } = unknown;
  const answer = (civil: boolean) =>
    saveWithUndo(`${designation} is ${civil ? 'civil' : 'military'}`, [
      { kind: 'aircraft', fields: { id, civil } },
    ]).catch(toastFailure);
  return (
    <Card>
      <Column gap="none">
        <Text weight="semibold" level={2}>{`Is ${designation} military or civil?`}</Text>
        <Caption>
          Its hours count toward requirements for any aircraft only if it is military.
        </Caption>
      </Column>
      <Row>
        <Button label="Military" variant="tinted" size="small" grow onPress={() => answer(false)} />
        <Button label="Civil" variant="tinted" size="small" grow onPress={() => answer(true)} />
      </Row>
    </Card>
  );
}
