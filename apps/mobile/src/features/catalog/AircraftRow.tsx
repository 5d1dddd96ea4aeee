import { type AircraftUsage, countOf, formatHours } from '@rotorbook/domain';
import { useState } from 'react';

import { ListRow } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';

import { EditAircraftSheet } from './EditAircraftSheet';

type AircraftRowProps = { usage: AircraftUsage };

export function AircraftRow({ usage: { aircraft, flightCount, tenths } }: AircraftRowProps) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={aircraft.simulator ? 'desktop-outline' : 'navigate-outline'}
        accent={aircraft.archived ? 'grey' : 'action'}
        title={aircraft.designation}
        subtitle={`${countOf(flightCount, 'flight')} · ${formatHours(tenths)} h`}
        trailing={aircraft.simulator && <Pill label="Simulator" />}
        onPress={() => setEditing(true)}
      />
      {editing && <EditAircraftSheet aircraft={aircraft} onClose={() => setEditing(false)} />}
    </>
  );
}
