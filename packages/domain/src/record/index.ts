export * from './record.kinds';
export * from './record.types';
export * from './record.validation';
