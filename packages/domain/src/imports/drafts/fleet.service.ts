import { aircraftKey, isSimulatorModel, standardModel } from '../../aircraft/aircraft.service';
import type { Aircraft } from '../../aircraft/aircraft.validation';

export type Model = Pick<Aircraft, 'designation' | 'simulator'>;

/** `stated` is the file's own word on whether the aircraft is a simulator. */
export type ModelFinder = (written: string, stated: string | undefined) => Model;

const YES = /^(y|yes|true|1|x)$/i;
const SIMULATOR_WORD = /\b(SIM|SIMULATOR|SFTS|FFS|FTD)\b/i;

const seemsSimulator = (written: string, stated: string | undefined) =>
  stated ? YES.test(stated) : isSimulatorModel(written) || SIMULATOR_WORD.test(written);

/** Some sheets log a simulator under the aircraft's own model, with `SIM` for its tail. */
export const isSimulatorTail = (tail: string) => SIMULATOR_WORD.test(tail.replace(/\d+$/, ''));

/** Finds the pilot's aircraft by any spelling, and gives each unknown model one spelling and one kind. */
export function modelFinder(owned: readonly Model[], chosen: readonly Model[]): ModelFinder {
  const keyed = (list: readonly Model[]) =>
    new Map(list.map((each) => [aircraftKey(each.designation), each]));
  const models = keyed(owned);
  const choices = keyed(chosen);

  return (written, stated) => {
    const key = aircraftKey(written);
    const model = models.get(key) ?? {
      designation: stated ? written : standardModel(written),
      simulator: choices.get(key)?.simulator ?? seemsSimulator(written, stated),
    };
    models.set(key, model);
    return model;
  };
}
