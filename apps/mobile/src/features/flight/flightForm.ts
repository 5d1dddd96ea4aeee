import type { FlightDraft, FlightFields } from '@rotorbook/domain';
import type { Control, UseFormReturn } from 'react-hook-form';

export type FlightForm = UseFormReturn<FlightDraft, unknown, FlightFields>;
export type FlightControl = Control<FlightDraft, unknown, FlightFields>;
