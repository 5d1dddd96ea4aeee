export {
  AIRCRAFT_CLASS_LABELS,
  AIRCRAFT_CLASSES,
  ENGINE_KINDS,
  ENGINE_LABELS,
  type AircraftClass,
  type EngineKind,
} from './aircraft.choices';
export { formatAircraftType } from './aircraft.format';
export {
  aircraftKey,
  findAircraftNamed,
  isSimulatorModel,
  standardModel,
  suggestModels,
} from './aircraft.service';
export {
  aircraftUsage,
  hasFlownHours,
  hasHours,
  requirementsNeedingAircraft,
  type AircraftUsage,
} from './aircraft.usage';
export {
  aircraftFieldsSchema,
  aircraftFormSchema,
  aircraftSchema,
  type Aircraft,
  type AircraftFields,
} from './aircraft.validation';
export {
  modelFacts,
  newAircraftFields,
  simulatedAircraft,
  withDesignation,
} from './knownModels.service';
