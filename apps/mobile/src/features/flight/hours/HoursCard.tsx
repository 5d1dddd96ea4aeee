import {
  type Aircraft,
  type HoursEntry,
  hoursRepair,
  inHoursMode,
  isBlankHours,
  shownHoursBoxes,
  simQuestion,
} from '@rotorbook/domain';
import { Fragment, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { setPreferences } from '@/store/preferenceStore';
import { space, WIDE_FROM } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Grid } from '@/ui/Grid';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';

import type { PartProps } from '../flightForm';
import { HoursInput } from './HoursInput';
import { SliceOutcome } from './SliceOutcome';

/** A window this tall shows the details and the first hours together. */
const TALL_FROM = 640;

const FIRST_ROW = 2;

const SWITCHES = {
  categories: {
    to: 'conditions',
    label: 'Enter as on the 2408-12',
    refusal:
      'These hours do not split into the 2408-12’s conditions, which never overlap. Change or clear them to switch.',
  },
  conditions: {
    to: 'categories',
    label: 'Enter by category',
    refusal: 'Correct these hours first: each is up to 24, in tenths.',
  },
} as const;

type HoursCardProps = PartProps & {
  title: string;
  aircraft?: Aircraft;
  /** Every part's hours. */
  sortie: HoursEntry[];
  /** For the editor's first frame: only the first row of boxes is drawn, over room for the rest. */
  opening: boolean;
  onEnter: () => void;
  children: ReactNode;
};

export function HoursCard(props: HoursCardProps) {
  const { title, part, errors, aircraft, sortie, opening, onChange, onEnter, children } = props;
  const { width, height } = useWindowDimensions();
  // Elsewhere a keypad or a scroll would hide the details before they had been seen.
  const atDesk = Platform.OS === 'web' && width >= WIDE_FROM && height >= TALL_FROM;
  const { hours } = part;
  const simulator = aircraft?.simulator ?? false;
  const [unswitchable, setUnswitchable] = useState('');
  const typedNow = JSON.stringify(hours.typed);
  const repair = errors?.hours?.typed ? hoursRepair(hours, simulator) : null;
  const doubt = simQuestion(hours);
  const boxes = shownHoursBoxes(hours, simulator);
  const drawn = opening ? boxes.slice(0, FIRST_ROW) : boxes;
  const { to, label, refusal } = SWITCHES[hours.mode];

  const replace = (entry: HoursEntry) => onChange(() => ({ hours: entry }));

  const switchMode = () => {
    const switched = inHoursMode(hours, to, { simulator, sortie });
    if (!switched) return setUnswitchable(typedNow);
    replace(switched);
    setPreferences({ hoursMode: to });
  };
  const offersSwitch = !aircraft?.civil || hours.mode === 'conditions';

  return (
    <Card title={title} action={offersSwitch ? { label, onPress: switchMode } : undefined}>
      {unswitchable === typedNow && <Notice message={refusal} />}
      {doubt && (
        <Notice tone="amber" message={doubt.question}>
          <Row wrap style={styles.answers}>
            {doubt.answers.map((answer) => (
              <Button
                key={answer.label}
                label={answer.label}
                variant="secondary"
                size="small"
                onPress={() => replace(answer.repaired)}
              />
            ))}
          </Row>
        </Notice>
      )}
      <FieldError message={errors?.hours?.simInDoubt?.message} />
      <Grid>
        {drawn.map((box) => (
          <Fragment key={box}>
            <HoursInput
              box={box}
              text={hours.typed[box]}
              error={errors?.hours?.typed?.[box]?.message}
              autoFocus={atDesk && box === boxes[0] && isBlankHours(hours)}
              onChange={onChange}
              onEnter={onEnter}
            />
            {repair?.box === box && (
              <Button
                label={repair.label}
                variant="tinted"
                size="small"
                onPress={() => replace(repair.repaired)}
                style={styles.answers}
              />
            )}
          </Fragment>
        ))}
      </Grid>
      {drawn.length < boxes.length ? (
        <View style={styles.roomForRest} />
      ) : (
        <>
          {hours.mode === 'conditions' && (
            <SliceOutcome hours={hours} context={{ simulator, sortie }} onChange={replace} />
          )}
          {children}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { marginTop: space.xs },
  roomForRest: { height: 290 },
});
