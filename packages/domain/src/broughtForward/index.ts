export * from './broughtForward.service';
export * from './broughtForward.validation';
