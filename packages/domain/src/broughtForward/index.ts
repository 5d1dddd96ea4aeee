export { coverageWords, coveredFlightsWords, shortEntryWords } from './broughtForward.format';
export { coversFlight, hoursBeyondEntry } from './broughtForward.service';
export {
  broughtForwardSchema,
  type BroughtForward,
  type BroughtForwardFields,
} from './broughtForward.validation';
export {
  broughtForwardDraftOf,
  broughtForwardDraftSchema,
  broughtForwardDraftTenths,
  type BroughtForwardDraft,
} from './broughtForwardDraft.validation';
