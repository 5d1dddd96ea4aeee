export * from './flight.choices';
export * from './flight.recent';
export * from './flight.service';
export * from './flight.validation';
export * from './flightDraft.service';
export * from './flightDraft.validation';
export * from './hoursEntry.service';
export * from './hoursRepair.service';
