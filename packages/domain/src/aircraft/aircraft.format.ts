import { countOf } from '../text/text.format';
import { AIRCRAFT_CLASS_LABELS } from './aircraft.choices';
import type { ModelFacts } from './knownModels.service';

/** `Helicopter · 2 turbine engines`, or as much of it as is known. */
export function formatAircraftType({ class: kind, engine, engines }: ModelFacts): string {
  const noun = engine ? `${engine} engine` : 'engine';
  const power = engines === null ? engine : countOf(engines, noun);
  return [kind && (AIRCRAFT_CLASS_LABELS[kind] ?? kind), power].filter(Boolean).join(' · ');
}
