export { deleteFlight } from './deleteFlight';
export { EditFlightScreen, NewFlightScreen } from './FlightScreen';
export { timePills } from './timePills';
