export { deleteFlight } from './deleteFlight';
export { FlightScreen } from './FlightScreen';
export { timePills, useFlightPills } from './useFlightPills';
