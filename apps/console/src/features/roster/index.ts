export { CsvButton, ExportButtons } from './ExportButtons';
export { ReadinessHero } from './ReadinessHero';
export { RosterView } from './RosterView';
export { ShortfallsView } from './shortfalls/ShortfallsView';
export { COUNT_ORDER } from './StatusCounts';
export { STATUS_ICONS } from './statusIcons';
export { StatusPill } from './StatusPill';
