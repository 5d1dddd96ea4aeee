export * from './facet.service';
export * from './filter.service';
export * from './filter.validation';
export * from './listing.service';
export * from './search.format';
export * from './search.service';
