export * from './day.format';
export * from './day.service';
export * from './day.types';
export * from './day.validation';
