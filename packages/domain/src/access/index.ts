export * from './access.validation';
