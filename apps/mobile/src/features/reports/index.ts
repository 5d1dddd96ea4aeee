export { ExportFlightsRow } from './ExportFlightsRow';
export { ReportsScreen } from './ReportsScreen';
