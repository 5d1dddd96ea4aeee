export { FilteredFlights } from './FilteredFlights';
export { LogbookScreen } from './LogbookScreen';
