import {
  COUNT_FIELDS,
  COUNT_LABELS,
  type CountField,
  type EnteredPart,
  FAA_LABELS,
  type FaaField,
  formatDetails,
  roleTenthsOf,
  totalTenths,
} from '@rotorbook/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { space } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { CountStepper } from '@/ui/CountStepper';
import { Divider } from '@/ui/Divider';
import { FoldAway } from '@/ui/FoldAway';
import { Grid } from '@/ui/Grid';
import { HoursStepper } from '@/ui/HoursStepper';

import type { PartProps } from '../flightForm';

const LANDINGS: readonly CountField[] = ['dayLandings', 'nightLandings'];
const OTHER_COUNTS = COUNT_FIELDS.filter((field) => !LANDINGS.includes(field));
const KINDS_OF_TIME: readonly FaaField[] = ['crossCountry', 'dual', 'solo'];
const ROLE_TIMES: readonly FaaField[] = ['pic', 'sic', 'instructor'];

/** What a civil logbook asks for first. */
export function CivilLeadCard({ route, ...part }: PartProps & { route: ReactNode }) {
  return (
    <Card style={styles.lead}>
      {route}
      <Counts {...part} fields={LANDINGS} />
    </Card>
  );
}

type MoreDetailsProps = PartProps & {
  title: string;
  flown: EnteredPart;
  /** Null where the route and landings lead the form instead. */
  route: ReactNode;
};

export function MoreDetails({ title, flown, route, ...part }: MoreDetailsProps) {
  const given = [flown.route, ...formatDetails(flown)].filter(Boolean).join(' · ');
  const offered = route ? 'Route, landings, approaches' : 'Approaches, holds';
  return (
    <FoldAway title={title} valid={!part.errors} summary={given || `${offered} and civil time`}>
      {route}
      <Counts {...part} fields={route ? COUNT_FIELDS : OTHER_COUNTS} />
      <Divider />
      <CivilTimes {...part} fields={KINDS_OF_TIME} flown={flown} />
      <Divider />
      <Caption>These follow from your duty. Change one only where it differs.</Caption>
      <CivilTimes {...part} fields={ROLE_TIMES} flown={flown} />
    </FoldAway>
  );
}

function Counts({ part, errors, onChange, fields }: PartProps & { fields: readonly CountField[] }) {
  return (
    <Grid>
      {fields.map((field) => (
        <CountStepper
          key={field}
          label={COUNT_LABELS[field]}
          value={part.counts[field]}
          onChangeText={(text) =>
            onChange(({ counts }) => ({ counts: { ...counts, [field]: text } }))
          }
          error={errors?.counts?.[field]?.message}
        />
      ))}
    </Grid>
  );
}

type CivilTimesProps = PartProps & { fields: readonly FaaField[]; flown: EnteredPart };

function CivilTimes({ part, errors, onChange, fields, flown }: CivilTimesProps) {
  const dutyRoles = useLogbook((logbook) => logbook.profile.dutyRoles);
  const ifBlank = (field: FaaField) =>
    roleTenthsOf({ ...flown, faaTenths: { ...flown.faaTenths, [field]: null } }, dutyRoles)[field];
  return (
    <Grid>
      {fields.map((field) => (
        <HoursStepper
          key={field}
          label={FAA_LABELS[field]}
          blankTenths={Math.max(0, ifBlank(field))}
          // These are most often the whole flight.
          firstTenths={totalTenths(flown.tenths)}
          value={part.faaTenths[field]}
          onChangeText={(text) =>
            onChange(({ faaTenths }) => ({ faaTenths: { ...faaTenths, [field]: text } }))
          }
          error={errors?.faaTenths?.[field]?.message}
        />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.xs, paddingVertical: space.sm },
});
