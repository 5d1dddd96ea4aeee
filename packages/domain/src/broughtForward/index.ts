export * from './broughtForward.format';
export * from './broughtForward.service';
export * from './broughtForward.validation';
export * from './broughtForwardDraft.validation';
