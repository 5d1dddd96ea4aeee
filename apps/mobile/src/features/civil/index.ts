export { CivilTotals } from './CivilTotals';
