import {
  AIRCRAFT_CLASS_LABELS,
  AIRCRAFT_CLASSES,
  type AircraftFields,
  ENGINE_KINDS,
  ENGINE_LABELS,
  formatAircraftType,
  joinWords,
  simulatedAircraft,
  withDesignation,
} from '@rotorbook/domain';
import type { FieldErrors } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import type { FieldWords } from '@/ui/Field';
import { FieldError } from '@/ui/FieldError';
import { FoldAway } from '@/ui/FoldAway';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';

import { ModelSuggestions } from './ModelSuggestions';

type AircraftProps = {
  aircraft: AircraftFields;
  onChange: (change: Partial<AircraftFields>) => void;
};

type AircraftInputsProps = AircraftProps & {
  errors: FieldErrors<AircraftFields>;
  /** Left out for a new aircraft, for which models are suggested. */
  id?: string;
  onSubmit: () => void;
};

export function AircraftInputs({ aircraft, errors, id, onChange, onSubmit }: AircraftInputsProps) {
  const isNew = id === undefined;
  const changeModel = (designation: string) =>
    onChange(withDesignation(aircraft, designation, isNew));
  return (
    <>
      <TextField
        label="Model"
        placeholder={isNew ? 'Type or pick one' : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={aircraft.designation}
        onChangeText={changeModel}
        onSubmitEditing={onSubmit}
        error={errors.designation?.message}
      />
      {isNew && <ModelSuggestions typed={aircraft.designation} onPick={changeModel} />}
      <OneOf
        label="Military or civil"
        hint={aircraft.civil ? 'Its hours do not count toward Army requirements' : undefined}
        error={errors.civil?.message}
        values={[false, true]}
        labelOf={(civil) => (civil ? 'Civil' : 'Military')}
        value={aircraft.civil}
        onChange={(civil) => onChange({ civil })}
      />
      <RowGroup>
        <SwitchRow
          title="Simulator"
          subtitle="Takes only sim hours"
          value={aircraft.simulator}
          onChange={(simulator) => onChange({ simulator })}
        />
      </RowGroup>
      <FieldError message={errors.simulator?.message} />
      {aircraft.simulator ? (
        <StandsFor id={id} aircraft={aircraft} onChange={onChange} />
      ) : (
        <ClassAndEngines aircraft={aircraft} onChange={onChange} />
      )}
    </>
  );
}

function StandsFor({ id, aircraft, onChange }: AircraftProps & { id?: string }) {
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const flown = fleet.filter((each) => !each.simulator && each.id !== id);
  if (flown.length === 0) return null;

  const simulated = simulatedAircraft(aircraft, flown);
  const models = joinWords(simulated.map((each) => each.designation)) || 'that aircraft';
  return (
    <ChipGroup label="Stands for" hint={`Counts for ${models} where a requirement allows sim time`}>
      {flown.map((each) => (
        <Chip
          key={each.id}
          label={each.designation}
          selected={simulated.includes(each)}
          onPress={() =>
            onChange({ simulatesId: each.id === aircraft.simulatesId ? null : each.id })
          }
        />
      ))}
    </ChipGroup>
  );
}

function ClassAndEngines({ aircraft, onChange }: AircraftProps) {
  return (
    <FoldAway
      title="Class and engines"
      summary={formatAircraftType(aircraft) || 'For civil totals'}
    >
      <OneOf
        label="Class"
        values={AIRCRAFT_CLASSES}
        labelOf={(each) => AIRCRAFT_CLASS_LABELS[each]}
        value={aircraft.class}
        onChange={(chosen) => onChange({ class: chosen })}
      />
      <OneOf
        label="Engine"
        hint="A turboprop is a turbine"
        values={ENGINE_KINDS}
        labelOf={(each) => ENGINE_LABELS[each]}
        value={aircraft.engine}
        onChange={(engine) => onChange({ engine })}
      />
      <OneOf
        label="Number of engines"
        values={[1, 2, 3, 4, 0]}
        labelOf={(engines) => String(engines || 'None')}
        value={aircraft.engines}
        onChange={(engines) => onChange({ engines })}
      />
    </FoldAway>
  );
}

type OneOfProps<Value> = FieldWords & {
  values: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
};

function OneOf<Value>({ values, labelOf, value, onChange, ...words }: OneOfProps<Value>) {
  return (
    <ChipGroup {...words}>
      {values.map((each) => (
        <Chip
          key={String(each)}
          label={labelOf(each)}
          selected={each === value}
          onPress={() => onChange(each)}
        />
      ))}
    </ChipGroup>
  );
}
