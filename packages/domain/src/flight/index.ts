export { DUTY_POSITIONS, MISSIONS, normalizeTail, SEAT_LABELS } from './flight.choices';
export { dutyChoices, missionChoices, seatChoices, tailChoices } from './flight.recent';
export { findAlreadyLogged, looksTooLong, newestFirst } from './flight.service';
export {
  flightFieldsSchema,
  flightSchema,
  MAX_NOTES_LENGTH,
  type Flight,
  type FlightFields,
} from './flight.validation';
export {
  detailsForAircraft,
  draftDiffers,
  draftOfNewFlight,
  draftOfRepeat,
  draftOfSavedFlight,
  type FlightDraft,
  type FlightIntent,
} from './flightDraft.service';
export { flightDraftSchema } from './flightDraft.validation';
export {
  enteredTenths,
  hoursEntryOf,
  inHoursMode,
  instrumentLight,
  shownHoursBoxes,
  type HoursBox,
  type HoursEntry,
  type HoursMode,
} from './hoursEntry.service';
export { hoursRepair } from './hoursRepair.service';
