export * from './firstRun.service';
export * from './profile.validation';
export * from './starterRules.service';
