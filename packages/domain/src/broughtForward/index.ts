export {
  CARRIED_COUNTS,
  CARRIED_TIMES,
  MODE_BOXES,
  type EntryMode,
  type TotalBox,
} from './broughtForward.choices';
export {
  coverageWords,
  coveredFlightsWords,
  leftOutWords,
  shortEntryWords,
} from './broughtForward.format';
export { hoursBeyondEntry } from './broughtForward.service';
export { broughtForwardSchema, type BroughtForward } from './broughtForward.validation';
export {
  broughtForwardDraftOf,
  inEntryMode,
  workOutDraftHours,
} from './broughtForwardDraft.service';
export {
  broughtForwardDraftSchema,
  type BroughtForwardDraft,
} from './broughtForwardDraft.validation';
export { coverFlights, simulatorPartners } from './coverage.service';
