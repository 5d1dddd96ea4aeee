export * from './requirement.validation';
