export { withAircraft } from './aircraftChange.service';
export {
  CREW_SEATS,
  DUTY_POSITIONS,
  MISSIONS,
  normalizeTail,
  SEAT_LABELS,
  wordKey,
  type CrewSeat,
} from './flight.choices';
export { formatDetails, formatSeat, formatTag, seatLabel } from './flight.format';
export {
  aircraftChoices,
  dutyChoices,
  missionChoices,
  seatChoices,
  tagChoices,
  tailChoices,
} from './flight.recent';
export { findAlreadyLogged, findStrayCount, looksTooLong, newestFirst } from './flight.service';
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
  MAX_FLIGHT_COUNT,
  NO_COUNTS,
  NO_FAA_TENTHS,
  type CountField,
  type FaaField,
  type FaaTenths,
  type FlightCounts,
} from './flightDetail.choices';
export { fitToHours, type TagCount } from './flightDetail.validation';
export {
  draftOfNewFlight,
  draftOfNextLeg,
  draftOfRepeat,
  draftOfSavedFlight,
  enteredParts,
  joinedAsSortie,
  lastRepeatable,
  partAfter,
  withoutPart,
  type DraftContext,
  type FlightIntent,
} from './flightDraft.service';
export type { EnteredPart, FlightDraft, PartDraft } from './flightDraft.types';
export { flightDraftSchema } from './flightDraft.validation';
export {
  enteredHours,
  inHoursMode,
  INSTRUMENT_SYMBOLS,
  instrumentLight,
  isBlankHours,
  isSameHours,
  shownHoursBoxes,
  type HoursBox,
  type HoursContext,
  type HoursEntry,
  type HoursMode,
} from './hoursEntry.service';
export { hoursRepair, simQuestion } from './hoursRepair.service';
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
export { tagCountIn, tagCountsOf, toggleTag, withTagCount } from './tagCount.service';
