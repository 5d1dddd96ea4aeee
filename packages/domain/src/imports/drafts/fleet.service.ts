import type { AircraftClass, EngineKind } from '../../aircraft/aircraft.choices';
import { aircraftKey, isSimulatorModel, standardModel } from '../../aircraft/aircraft.service';
import type { Aircraft } from '../../aircraft/aircraft.validation';
import { modelFacts } from '../../aircraft/knownModels.service';
import {
  isYes,
  legibleTenths,
  namesNothing,
  saysSimulator,
  splitModel,
} from '../cells/cells.reader';
import type { EntryCells } from '../imports.types';
import type { ImportChoices, NamedAircraft } from '../imports.validation';
import type { ImportPreview } from '../replies.validation';

export type Fleet = ReturnType<typeof fleetOf>;

const SIMULATOR_WORD = /\b(SIM|SIMULATOR|SFTS|FFS|FTD|[AB]?ATD|DEVICE)\b|\d[A-Z]?SIM/i;
const SIMULATOR_TAIL = /^(SIM|SFTS|FFS|FTD|[AB]ATD|AVCATT|TBOS|TFPS|2[BC]\d\d)|\d[A-Z]?SIM/;

const CLASS_WORDS: [AircraftClass, RegExp][] = [
  ['other', /glider|balloon|gyro|airship|lift|^other$/i],
  ['helicopter', /heli|rotor/i],
  ['airplane_multi', /multi|\bA?ME[LSPT]?\b/i],
  ['airplane_single', /single|\bA?SE[LSPT]?\b/i],
];

const ENGINE_WORDS: [EngineKind, RegExp][] = [
  ['piston', /piston|recip|radial|diesel/i],
  ['jet', /jet|fan/i],
  ['turbine', /turb/i],
];

const named = <Kind>(words: [Kind, RegExp][], text = '') =>
  words.find(([, word]) => word.test(text))?.[0] ?? null;

/** Many logbooks keep a simulator under the aircraft's own model, with a flag or a tail such as `SIM12`. */
export function isSimulatorRow({
  tail = '',
  inSimulator = '',
  simulatorModel,
  mission,
}: EntryCells): boolean {
  if (simulatorModel && !namesNothing(simulatorModel)) return true;
  if (isYes(inSimulator) || SIMULATOR_WORD.test(inSimulator) || legibleTenths(inSimulator) > 0)
    return true;
  return SIMULATOR_TAIL.test(tail) || saysSimulator(mission);
}

/** A type code such as `H60` covers several military models, and one such as `C172` tidies civil ones. */
function writtenModel({ aircraft = '', typeCode = '', simulatorModel = '' }: EntryCells): string {
  const { model } = splitModel(aircraft);
  const isMilitary = typeCode && modelFacts(model).civil === false && /\d/.test(model);
  const candidates = [simulatorModel, isMilitary ? '' : typeCode, model];
  return candidates.find((text) => !namesNothing(text)) ?? '';
}

/** What the file and the pilot say of a new aircraft, where that is more than its model says. */
function factsOf(designation: string, cells: EntryCells, civil?: boolean | null) {
  const known = { ...modelFacts(designation), simulates: null };
  const hasCivilTail = /^N\d/.test(cells.tail ?? '') || null;
  const facts = {
    civil:
      civil ??
      (cells.civil
        ? isYes(cells.civil)
        : (known.civil ?? (cells.civil === '' ? null : hasCivilTail))),
    class: named(CLASS_WORDS, cells.aircraftClass) ?? known.class,
    engine: named(ENGINE_WORDS, cells.engine) ?? known.engine,
    engines: /^[0-8]$/.test(cells.engines ?? '') ? Number(cells.engines) : known.engines,
    simulates: cells.simulates || null,
  };
  return JSON.stringify(facts) === JSON.stringify(known) ? undefined : facts;
}

/** Finds the pilot's aircraft by any spelling, and gives each unknown model one spelling and one kind. */
export function fleetOf(
  owned: readonly Pick<Aircraft, 'designation' | 'simulator'>[],
  chosen: ImportChoices['aircraft'],
) {
  const models = new Map<string, NamedAircraft>(
    owned.map(({ designation, simulator }) => [
      aircraftKey(designation),
      { aircraft: designation, simulator },
    ]),
  );
  const ownedKeys = new Set(models.keys());
  const added: ImportPreview['newAircraft'] = [];

  function add(written: string, cells: EntryCells, isOwnExport: boolean): NamedAircraft {
    const key = aircraftKey(written);
    const choice = chosen.filter(({ designation }) => aircraftKey(designation) === key).at(-1);
    const designation = isOwnExport ? written : standardModel(written);
    const isDevice = written === cells.simulatorModel && modelFacts(written).class === null;
    const simulator =
      choice?.simulator ??
      (cells.simulator
        ? isYes(cells.simulator)
        : isDevice || isSimulatorModel(written) || SIMULATOR_WORD.test(written));
    const aircraftFacts = factsOf(designation, cells, choice?.civil);
    const joinKey = aircraftKey(choice?.joinTo ?? '');
    const joined = ownedKeys.has(joinKey) ? models.get(joinKey) : undefined;

    const { civil } = aircraftFacts ?? modelFacts(designation);
    added.push({ designation, simulator, civil, joinTo: joined?.aircraft });
    const model = joined ?? { aircraft: designation, simulator, aircraftFacts };
    models.set(key, model);
    return model;
  }

  return {
    /** The models that the logbook lacks, in the order in which they were met. */
    added,
    /** Undefined for a row that names no model. */
    aircraftOf(cells: EntryCells, isOwnExport: boolean): NamedAircraft | undefined {
      const written = isOwnExport ? cells.aircraft : writtenModel(cells);
      if (!written) return undefined;
      return models.get(aircraftKey(written)) ?? add(written, cells, isOwnExport);
    },
  };
}
