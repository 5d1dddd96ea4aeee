export { UnitScreen } from './UnitScreen';
export { UnitsGroup } from './UnitsGroup';
