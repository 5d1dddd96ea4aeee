import {
  AIRCRAFT_CLASS_LABELS,
  AIRCRAFT_CLASSES,
  ENGINE_KINDS,
  ENGINE_LABELS,
  formatHours,
  type AircraftFields,
  type AircraftQuestion,
} from '@rotorbook/domain';

import { saveWithUndo } from '@/store/saveWithUndo';
import { toastFailure } from '@/store/toastStore';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

type Answer = [label: string, fields: Partial<AircraftFields>];
type Wording = { ask: (model: string) => string; missedBy: string; answers: Answer[] };

const WORDINGS: Record<AircraftQuestion['asks'], Wording> = {
  class: {
    ask: (model) => `What class is ${model}?`,
    missedBy: 'helicopter or airplane',
    answers: AIRCRAFT_CLASSES.map((each) => [AIRCRAFT_CLASS_LABELS[each], { class: each }]),
  },
  engine: {
    ask: (model) => `What powers ${model}?`,
    missedBy: 'turbine',
    answers: [
      ...ENGINE_KINDS.map((engine): Answer => [ENGINE_LABELS[engine], { engine }]),
      ['No engine', { engines: 0 }],
    ],
  },
  engines: {
    ask: (model) => `How many engines has ${model}?`,
    missedBy: 'multi-engine',
    answers: ['One', 'Two', 'Three'].map((label, place) => [label, { engines: place + 1 }]),
  },
};

/** Asks what an aircraft's name does not say. It goes once answered. */
export function AircraftQuestionCard({ aircraft, tenths, asks }: AircraftQuestion) {
  const { id, designation } = aircraft;
  const { ask, missedBy, answers } = WORDINGS[asks];
  const answer = ([label, fields]: Answer) =>
    saveWithUndo(`${designation}: ${label}`, [
      { kind: 'aircraft', fields: { ...fields, id } },
    ]).catch(toastFailure);
  return (
    <Card role="group" aria-label={ask(designation)}>
      <Column gap="none">
        <Text weight="semibold" level={2}>
          {ask(designation)}
        </Text>
        <Caption>
          {`Its ${formatHours(tenths)} h are in your total, but cannot count as ${missedBy} time until you say.`}
        </Caption>
      </Column>
      <Row wrap>
        {answers.map((each) => (
          <Button
            key={each[0]}
            label={each[0]}
            variant="tinted"
            size="small"
            grow
            onPress={() => answer(each)}
          />
        ))}
      </Row>
    </Card>
  );
}
