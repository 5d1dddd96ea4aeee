export const AIRCRAFT_CLASSES = [
  'helicopter',
  'airplane_single',
  'airplane_multi',
  'other',
] as const;
export type AircraftClass = (typeof AIRCRAFT_CLASSES)[number];

export const AIRCRAFT_CLASS_LABELS: Record<AircraftClass, string> = {
  helicopter: 'Helicopter',
  airplane_single: 'Single-engine airplane',
  airplane_multi: 'Multi-engine airplane',
  other: 'Other',
};

/** A turboprop and a turboshaft are both `turbine`. */
export const ENGINE_KINDS = ['piston', 'turbine', 'jet'] as const;
export type EngineKind = (typeof ENGINE_KINDS)[number];

export const ENGINE_LABELS: Record<EngineKind, string> = {
  piston: 'Piston',
  turbine: 'Turbine',
  jet: 'Jet',
};
