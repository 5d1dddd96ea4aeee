import { type HoursEntry, hoursRepair, inHoursMode, shownHoursBoxes } from '@rotorbook/domain';
import { type Ref, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { setPreferences } from '@/store/preferenceStore';
import { space } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Grid } from '@/ui/Grid';
import { Notice } from '@/ui/Notice';

import type { FlightForm } from '../flightForm';
import { HoursInput } from './HoursInput';
import { SliceOutcome } from './SliceOutcome';

const SWITCHES = {
  categories: { to: 'conditions', label: 'Enter as on the 2408-12' },
  conditions: { to: 'categories', label: 'Enter by category' },
} as const;

type HoursCardProps = {
  form: FlightForm;
  simulator: boolean;
  /** Is given the first box that has a message. */
  wrongBoxRef: Ref<View>;
  onEnter: () => void;
};

export function HoursCard({
  form: { control, setValue, trigger },
  simulator,
  wrongBoxRef,
  onEnter,
}: HoursCardProps) {
  const hours = useWatch({ control, name: 'hours' });
  const { errors } = useFormState({ control, name: 'hours' });
  const [unswitchable, setUnswitchable] = useState('');
  const typedNow = JSON.stringify(hours);
  const repair = errors.hours ? hoursRepair(hours, simulator) : null;
  const boxes = shownHoursBoxes(hours, simulator);
  const wrongBox = boxes.find((box) => errors.hours?.typed?.[box]);
  const blank = boxes.every((box) => hours.typed[box] === '');
  const { to, label } = SWITCHES[hours.mode];

  const replace = (entry: HoursEntry) => {
    setValue('hours', entry);
    if (errors.hours) void trigger('hours');
  };

  const switchMode = () => {
    const switched = inHoursMode(hours, to, simulator);
    if (!switched) return setUnswitchable(typedNow);
    replace(switched);
    setPreferences({ hoursMode: to });
  };

  return (
    <Card title="Hours" action={{ label, onPress: switchMode }}>
      {unswitchable === typedNow && (
        <Notice
          message={
            to === 'conditions'
              ? 'These hours do not split into the 2408-12’s conditions, which never overlap. Change or clear them to switch.'
              : 'Correct these hours first: each is up to 24, in tenths.'
          }
        />
      )}
      <Grid>
        {boxes.map((box) => (
          <View key={box} ref={box === wrongBox ? wrongBoxRef : null} style={styles.box}>
            <HoursInput
              control={control}
              box={box}
              first={blank && box === boxes[0]}
              onEnter={onEnter}
            />
            {repair?.box === box && (
              <Button
                label={repair.label}
                variant="tinted"
                size="small"
                onPress={() => replace(repair.repaired)}
              />
            )}
          </View>
        ))}
      </Grid>
      {hours.mode === 'conditions' && (
        <SliceOutcome
          hours={hours}
          simulator={simulator}
          onInstrumentAtNight={(instrumentAtNight) => replace({ ...hours, instrumentAtNight })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs },
});
