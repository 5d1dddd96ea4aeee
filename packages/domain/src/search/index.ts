export * from './filter.service';
export * from './filter.validation';
export * from './search.service';
