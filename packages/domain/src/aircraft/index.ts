export * from './aircraft.service';
export * from './aircraft.validation';
