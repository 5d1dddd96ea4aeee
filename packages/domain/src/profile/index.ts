export * from './profile.validation';
