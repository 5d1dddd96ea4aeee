import type { FlightFilter } from '@rotorbook/domain';

export type FilterProps = { filter: FlightFilter; onChange: (filter: FlightFilter) => void };
