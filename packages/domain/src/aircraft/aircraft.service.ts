import { compactCode } from '../text/text.service';

const COMMON_MODELS = [
  'UH-60M',
  'UH-60L',
  'UH-60V',
  'HH-60M',
  'MH-60M',
  'CH-47F',
  'MH-47G',
  'AH-64E',
  'AH-64D',
  'UH-72A',
  'UH-72B',
  'MH-6M',
  '2B60M',
  '2B47F',
  '2B64E',
] as const;

/** Two designations with one key are one aircraft: `uh60m` is `UH-60M`. */
export function aircraftKey(designation: string): string {
  return compactCode(designation);
}

/** Army training devices are numbered 2B and 2C. */
export function isSimulatorModel(designation: string): boolean {
  return /^2[BC]/.test(aircraftKey(designation));
}

/** Whether the crew sits one behind the other: the attack helicopters and their simulators. */
export function isTandemModel(designation: string): boolean {
  return /^(AH64|AH1|2B64)/.test(aircraftKey(designation));
}

export function findAircraftNamed<Named extends { designation: string }>(
  fleet: readonly Named[],
  designation: string,
): Named | undefined {
  const key = aircraftKey(designation);
  return fleet.find((each) => aircraftKey(each.designation) === key);
}

/** The common models that the fleet lacks, narrowed by a designation that is partly typed. */
export function suggestModels(fleet: readonly { designation: string }[], typed: string): string[] {
  const key = aircraftKey(typed);
  const lacking = COMMON_MODELS.filter((model) => !findAircraftNamed(fleet, model));
  const isWhole = lacking.some((model) => aircraftKey(model) === key);
  return isWhole ? lacking : lacking.filter((model) => aircraftKey(model).includes(key));
}

/** `uh60m` is `UH-60M`. A model that is not a common one stays as typed. */
export function standardModel(typed: string): string {
  return COMMON_MODELS.find((model) => aircraftKey(model) === aircraftKey(typed)) ?? typed;
}
