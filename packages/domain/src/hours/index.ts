export * from './hours.format';
export * from './hours.service';
export * from './hours.types';
export * from './hours.validation';
