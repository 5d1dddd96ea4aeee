import { MAX_FLIGHT_COUNT } from '@rotorbook/domain';

import { Stepper, type StepperProps } from './Stepper';

/** A whole number of things, such as landings. */
export function CountStepper({ max = MAX_FLIGHT_COUNT, ...rest }: StepperProps & { max?: number }) {
  const stepped = (steps: number) => {
    const next = (parseInt(rest.value, 10) || 0) + steps;
    return next <= 0 ? '' : String(Math.min(max, next));
  };
  return (
    <Stepper
      aria-label={rest.label}
      placeholder="0"
      inputMode="numeric"
      maxLength={String(max).length}
      {...rest}
      stepped={stepped}
    />
  );
}
