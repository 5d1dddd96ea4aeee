export * from './firstRun.service';
export * from './profile.validation';
