export {
  chosenValues,
  countFilterChoices,
  FACET_LABELS,
  FACETS,
  facetValueLabel,
  facetValues,
  isChosen,
  recentStarts,
  toggleFacetValue,
  type Facet,
} from './facet.service';
export { filterFlights } from './filter.service';
export { readFlightFilter, type FlightFilter } from './filter.validation';
export {
  listByMonth,
  listFlights,
  type FlightListing,
  type ListedFlight,
  type MonthTally,
} from './listing.service';
export { formatCategorySums, formatFilterDates, formatFlightTally } from './search.format';
export { noteExcerpt, prepareSearch, searchFlights } from './search.service';
