export {
  aircraftKey,
  findAircraftNamed,
  isSimulatorModel,
  standardModel,
  suggestModels,
} from './aircraft.service';
export {
  aircraftUsage,
  currencyTemplatesFor,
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
