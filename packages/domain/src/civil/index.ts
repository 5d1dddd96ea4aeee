export { atpProgress, type AtpLine, type AtpProgress } from './atp.service';
export { CIVIL_LABELS, COUNTED_FIGURES, SORTIE_ADDITIONS, type CivilFigure } from './civil.choices';
export {
  civilAssumptions,
  formatCivil,
  formatCivilPlain,
  formatDutyRoles,
  INCOMPLETE_MARK,
} from './civil.format';
export {
  aircraftQuestions,
  civilCell,
  modelsIn,
  summarizeCivil,
  type AircraftGroup,
  type AircraftQuestion,
} from './civil.service';
export type { CivilCell, CivilRow, CivilSummary, CivilTable } from './civil.types';
export { dutiesOf, roleOfDuty, roleTenthsOf, withDutyRole } from './dutyRoles.service';
export { headlineTimes, modelTable, overallTimes } from './employers.service';
export { civilTimesOf } from './flightTimes.service';
export { classTotals, pilotTimeGrid } from './form8710.service';
