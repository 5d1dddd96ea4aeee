export * from './broughtForward.validation';
