import {
  withInstrumentLight,
  type ImportConfirmation,
  type ImportPreview,
  type ImportRow,
} from '@rotorbook/domain';
import { useState } from 'react';

export const HOIST_TAG = 'Hoist';

/** A row of the preview as the pilot has left it. */
export type ChosenRow = ImportRow & { key: string; ticked: boolean };

/** What the pilot has chosen to save. */
export type Chosen = Pick<ImportConfirmation, 'flights' | 'broughtForward' | 'restore'>;

type Overrides = ReadonlyMap<string, boolean>;

/** The same in every reading of the files, unless the row's verdict changes. */
export const rowKey = ({ source, entry, part, status, likelyTwin }: ImportRow) =>
  `${source} ${entry} ${part} ${likelyTwin ? 'twin' : status}`;

/** Whatever might double an hour is ticked only by the pilot, one row at a time. */
export const isSurelyNew = (row: ImportRow) => row.status === 'new' && !row.likelyTwin;

function chosenRow(
  row: ImportRow,
  ticks: Overrides,
  nights: Overrides,
  tagHoist: boolean,
): ChosenRow {
  const key = rowKey(row);
  let { flight, instrument } = row;
  if (flight && instrument && nights.get(key) === !instrument.atNight) {
    const [{ tenths, slices }, atNight] = [flight, !instrument.atNight];
    flight = {
      ...flight,
      tenths: instrument.otherwise,
      slices: withInstrumentLight(slices, atNight),
    };
    instrument = { atNight, otherwise: tenths };
  }
  if (flight && row.hoist && tagHoist) flight = { ...flight, tags: [...flight.tags, HOIST_TAG] };
  return { ...row, key, flight, instrument, ticked: ticks.get(key) ?? isSurelyNew(row) };
}

/** The choices that need no new reading. */
export function useRowChoices(preview: ImportPreview) {
  const [ticks, setTicks] = useState<Overrides>(new Map());
  const [nights, setNights] = useState<Overrides>(new Map());
  const [tagHoist, setTagHoist] = useState(false);
  const [restoring, setRestoring] = useState(true);

  const rows = preview.rows.map((row) => chosenRow(row, ticks, nights, tagHoist));
  const hasMoreToRestore = Object.keys(preview.restore?.adds ?? {}).length > 0;
  const chosen = {
    flights: rows.flatMap((row) => (row.ticked && row.flight) || []),
    broughtForward: rows.flatMap((row) => (row.ticked && row.broughtForward) || []),
    restore: restoring && hasMoreToRestore ? preview.restore?.records : undefined,
  } satisfies Chosen;
  return {
    rows,
    chosen,
    touched: ticks.size + nights.size > 0,
    tagHoist,
    setTagHoist,
    setRestoring,
    tick: (some: readonly ChosenRow[], ticked: boolean) =>
      setTicks((before) => new Map([...before, ...some.map(({ key }) => [key, ticked] as const)])),
    setAtNight: (row: ChosenRow, atNight: boolean) =>
      setNights((before) => new Map(before).set(row.key, atNight)),
  };
}

export type RowChoices = ReturnType<typeof useRowChoices>;
