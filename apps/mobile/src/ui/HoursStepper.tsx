import { MAX_FLIGHT_TENTHS, readHours } from '@rotorbook/domain';

import { Stepper, type StepperProps } from './Stepper';

type HoursStepperProps = StepperProps & {
  stepTenths?: number;
  maxTenths?: number;
  /** Where the first step up from blank lands. */
  firstTenths?: number;
};

export function HoursStepper({
  stepTenths = 1,
  maxTenths = MAX_FLIGHT_TENTHS,
  firstTenths,
  ...rest
}: HoursStepperProps) {
  const stepped = (steps: number) => {
    const typed = readHours(rest.value)?.tenths ?? 0;
    const next = (rest.value === '' && steps > 0 && firstTenths) || typed + steps * stepTenths;
    return next <= 0 ? '' : (Math.min(maxTenths, next) / 10).toFixed(1);
  };
  return (
    <Stepper
      aria-label={`${rest.label} hours`}
      placeholder="0.0"
      inputMode="decimal"
      maxLength={8}
      {...rest}
      stepped={stepped}
    />
  );
}
