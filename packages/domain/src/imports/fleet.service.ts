import { aircraftKey, COMMON_MODELS, isSimulatorModel } from '../aircraft/aircraft.service';
import type { Aircraft } from '../aircraft/aircraft.validation';

export type Model = Pick<Aircraft, 'designation' | 'simulator'>;

/** `stated` is the file's own word on whether the aircraft is a simulator. */
export type ModelFinder = (written: string, stated: string | undefined) => Model;

/** Finds the pilot's aircraft by any spelling, and gives each unknown model one spelling and one kind. */
export function modelFinder(owned: readonly Model[], chosen: readonly Model[]): ModelFinder {
  const keyed = (list: readonly Model[]) =>
    new Map(list.map((each) => [aircraftKey(each.designation), each]));
  const models = keyed(owned);
  const choices = keyed(chosen);

  return (written, stated) => {
    const key = aircraftKey(written);
    const model = models.get(key) ?? {
      designation: stated
        ? written
        : (COMMON_MODELS.find((each) => aircraftKey(each) === key) ?? written),
      simulator:
        choices.get(key)?.simulator ??
        (stated ? /^(y|yes|true|1|x)$/i.test(stated) : isSimulatorModel(written)),
    };
    models.set(key, model);
    return model;
  };
}
