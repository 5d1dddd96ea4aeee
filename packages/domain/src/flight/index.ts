export {
  CREW_SEATS,
  DUTY_POSITIONS,
  MISSIONS,
  normalizeTail,
  SEAT_LABELS,
  wordKey,
  type CrewSeat,
} from './flight.choices';
export { dutyChoices, missionChoices, seatChoices, tailChoices } from './flight.recent';
export { findAlreadyLogged, looksTooLong, newestFirst } from './flight.service';
export {
  flightFieldsSchema,
  flightSchema,
  MAX_NOTES_LENGTH,
  MAX_ROUTE_LENGTH,
  type Flight,
  type FlightFields,
} from './flight.validation';
export {
  COUNT_FIELDS,
  COUNT_LABELS,
  FAA_FIELDS,
  FAA_LABELS,
  NO_COUNTS,
  NO_FAA_TENTHS,
  type CountField,
  type FaaField,
  type FaaTenths,
  type FlightCounts,
} from './flightDetail.choices';
export { fitToHours, MAX_FLIGHT_COUNT, type TagCount } from './flightDetail.validation';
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
export {
  countSorties,
  findSortie,
  groupSorties,
  loggedAfter,
  oncePerSortie,
  sortieKey,
  sortieTenths,
  type Sortie,
} from './sortie.service';
