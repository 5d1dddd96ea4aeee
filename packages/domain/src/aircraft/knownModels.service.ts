import type { AircraftClass, EngineKind } from './aircraft.choices';
import { aircraftKey, isSimulatorModel } from './aircraft.service';
import type { AircraftFields } from './aircraft.validation';

/** What a designation says about an aircraft. Null is not known, and is never guessed. */
export type ModelFacts = {
  civil: boolean | null;
  class: AircraftClass | null;
  engine: EngineKind | null;
  engines: number | null;
};

type Models = [names: string, kind: AircraftClass, engines: number | null, engine: EngineKind];

// Each name is a pattern for the start of a designation without its hyphens and spaces.
const MILITARY: Models[] = [
  ['[EHMSUV]?H60|AH64|[CM]H47|[LU]H72|UH1[NY]|AH1[JTWZ]', 'helicopter', 2, 'turbine'],
  ['[HM]H65|MH139|CH46|BLACKHAWK|APACHE|CHINOOK|LAKOTA', 'helicopter', 2, 'turbine'],
  ['OH58|TH(57|67|73)|[ATU]H1|[AMO]H6|KIOWA|HUEY|LITTLEBIRD', 'helicopter', 1, 'turbine'],
  ['[CHM]H53', 'helicopter', null, 'turbine'],
  ['TH55|[OT]H13', 'helicopter', 1, 'piston'],
  ['[MRU]?C12|R?C26|C2[37]|R?U21|OV1|UV18|T44', 'airplane_multi', 2, 'turbine'],
  ['[AEHKM]?C130|EO5|RC7', 'airplane_multi', 4, 'turbine'],
  ['UC35|C37|C2[01]|T38', 'airplane_multi', 2, 'jet'],
  ['(GROB)?G?120TP|T6', 'airplane_single', 1, 'turbine'],
  ['[CM]?V22|MV75', 'other', 2, 'turbine'],
];

const CESSNA = '(C|CE|CESSNA)T?';
const BELL = '(B|BH|BELL)';

const CIVIL: Models[] = [
  [`${CESSNA}(1[24]0|15[02]|162|17[0257]|18[0258]|20[567]|210)`, 'airplane_single', 1, 'piston'],
  [
    'PA(18|22|24|28|32|38)\\d*|J3|SR2[02]|DA[24]0|M20|BE(23|33|35|36)',
    'airplane_single',
    1,
    'piston',
  ],
  [`${CESSNA}208|PC12|TBM\\d*`, 'airplane_single', 1, 'turbine'],
  [`${CESSNA}(310|337|340|402|414|421)`, 'airplane_multi', 2, 'piston'],
  ['PA(23|30|34|44)\\d*|DA[46]2|BE(55|58|76)|P2006', 'airplane_multi', 2, 'piston'],
  ['KINGAIR\\d*|BE(20|200|30|300|350)', 'airplane_multi', 2, 'turbine'],
  [`${CESSNA}(510|525|550|560)|CRJ\\d*|ERJ\\d*|B737\\d*|A32[01]`, 'airplane_multi', 2, 'jet'],
  ['R22|R44|S300|H269|CABRI', 'helicopter', 1, 'piston'],
  [`R66|${BELL}(206|407|505)|AS350|H12[05]|H130|EC1[23]0|MD5[023]0`, 'helicopter', 1, 'turbine'],
  [`${BELL}(212|412|429)|(EC|H)1[345]5|BK117|S76|S92|AW?1[036]9`, 'helicopter', 2, 'turbine'],
];

/** No digit may follow, so that `C172` is no `C-17` and `C120` no `C-12`. */
const startingWith = (names: string) => new RegExp(`^(${names})(?!\\d)`);

const withOwner = (civil: boolean) => (models: Models) => {
  const [names, kind, engines, engine] = models;
  return { pattern: startingWith(names), facts: { civil, class: kind, engine, engines } };
};

const KNOWN_MODELS = [...MILITARY.map(withOwner(false)), ...CIVIL.map(withOwner(true))];

const BEFORE_THE_MODEL =
  /^(SIM(ULATOR)?|SIKORSKY|BOEING|AIRBUS|PIPER|ROBINSON|CIRRUS|DIAMOND|MOONEY|PILATUS)/;
const ARMY_TRAINERS = /^(AVCATT|LCT|TBOS|TFPS|SFTS)/;

export function modelFacts(designation: string): ModelFacts {
  const key = aircraftKey(designation).replace(BEFORE_THE_MODEL, '');
  const known = KNOWN_MODELS.find(({ pattern }) => pattern.test(key));
  if (known) return known.facts;
  const isArmyTrainer = isSimulatorModel(key) || ARMY_TRAINERS.test(key);
  return { civil: isArmyTrainer ? false : null, class: null, engine: null, engines: null };
}

/** Fills in what the pilot has not said from what the designation says. */
export function withModelFacts<
  Named extends ModelFacts & { designation: string; simulator?: boolean },
>(aircraft: Named): Named {
  const known = modelFacts(aircraft.designation);
  return {
    ...aircraft,
    simulator: aircraft.simulator ?? isSimulatorModel(aircraft.designation),
    civil: aircraft.civil ?? known.civil,
    class: aircraft.class ?? known.class,
    engine: aircraft.engine ?? known.engine,
    engines: aircraft.engines ?? known.engines,
  };
}

/** A new aircraft, with all that its designation says about it. */
export function newAircraftFields(designation: string) {
  const simulator = isSimulatorModel(designation);
  return { designation, archived: false, simulator, simulatesId: null, ...modelFacts(designation) };
}

/**
 * An aircraft as its model is typed. A name that says something else than the last one replaces
 * the facts, except that a saved aircraft keeps its own under a name that says nothing.
 */
export function withDesignation(
  aircraft: AircraftFields,
  designation: string,
  isNew: boolean,
): AircraftFields {
  const said = (name: string) => ({ ...modelFacts(name), simulator: isSimulatorModel(name) });
  const [before, after] = [said(aircraft.designation), said(designation)];
  const saysTheSame = JSON.stringify(before) === JSON.stringify(after);
  if (saysTheSame || (!isNew && after.civil === null)) return { ...aircraft, designation };
  return {
    ...aircraft,
    ...after,
    designation,
    simulator: isNew ? after.simulator : aircraft.simulator,
  };
}

const SIMULATED_MODELS: [device: RegExp, models: RegExp][] = [
  [/^2B24/, /^UH1[HV]?$/],
  [/^2B31/, /^CH47D$/],
  [/^2B38/, /^UH60[AL]$/],
];

type Simulated = { id: string; designation: string; simulator: boolean };
type Simulator = Omit<Simulated, 'id'> & { simulatesId: string | null };

/** The aircraft that a simulator stands for: the one that it names, or else those of its number. */
export function simulatedAircraft<Each extends Simulated>(
  { designation, simulator, simulatesId }: Simulator,
  fleet: readonly Each[],
): Each[] {
  if (!simulator) return [];
  const flown = fleet.filter((each) => !each.simulator);
  if (simulatesId) return flown.filter((each) => each.id === simulatesId);

  const key = aircraftKey(designation);
  const numbered = /^2[BC](\d\d[A-Z])$/.exec(key);
  const models =
    SIMULATED_MODELS.find(([device]) => device.test(key))?.[1] ??
    (numbered && new RegExp(`^[ACU]H${numbered[1]}$`));
  return flown.filter((each) => models?.test(aircraftKey(each.designation)));
}
