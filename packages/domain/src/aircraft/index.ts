export * from './aircraft.service';
export * from './aircraft.usage';
export * from './aircraft.validation';
