export * from './flight.choices';
export * from './flight.service';
export * from './flight.validation';
