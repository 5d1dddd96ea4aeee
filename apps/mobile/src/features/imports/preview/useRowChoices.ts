import type { ImportRow } from '@rotorbook/domain';
import { useState } from 'react';

export const HOIST_TAG = 'Hoist';

/** A row of the preview as the pilot has left it. */
export type ChosenRow = ImportRow & { key: string; ticked: boolean };

type Overrides = ReadonlyMap<string, boolean>;

function chosenRow(
  row: ImportRow,
  key: string,
  ticks: Overrides,
  nights: Overrides,
  tagHoist: boolean,
): ChosenRow {
  let { flight, instrument } = row;
  if (flight && instrument && nights.get(key) === !instrument.atNight) {
    const { tenths } = flight;
    flight = { ...flight, tenths: instrument.otherwise };
    instrument = { atNight: !instrument.atNight, otherwise: tenths };
  }
  if (flight && row.hoist && tagHoist) flight = { ...flight, tags: [...flight.tags, HOIST_TAG] };
  return { ...row, key, flight, instrument, ticked: ticks.get(key) ?? row.status === 'new' };
}

/** The choices that need no new reading. A row whose status changes goes back to its defaults. */
export function useRowChoices(previewed: readonly ImportRow[]) {
  const [ticks, setTicks] = useState<Overrides>(new Map());
  const [nights, setNights] = useState<Overrides>(new Map());
  const [tagHoist, setTagHoist] = useState(false);

  const rows = previewed.map((row, index) =>
    chosenRow(row, `${index} ${row.line} ${row.status}`, ticks, nights, tagHoist),
  );
  return {
    rows,
    flights: rows.flatMap((row) => (row.ticked && row.flight) || []),
    touched: ticks.size + nights.size > 0,
    tagHoist,
    setTagHoist,
    tick: (some: readonly ChosenRow[], ticked: boolean) =>
      setTicks((before) => new Map([...before, ...some.map(({ key }) => [key, ticked] as const)])),
    setAtNight: (row: ChosenRow, atNight: boolean) =>
      setNights((before) => new Map(before).set(row.key, atNight)),
  };
}

export type RowChoices = ReturnType<typeof useRowChoices>;
