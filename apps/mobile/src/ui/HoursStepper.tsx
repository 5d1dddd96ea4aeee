import { MAX_FLIGHT_TENTHS, readHours } from '@rotorbook/domain';

import { Stepper, type StepperProps } from './Stepper';

type HoursStepperProps = StepperProps & {
  stepTenths?: number;
  maxTenths?: number;
  /** Where the first step up from blank lands. */
  firstTenths?: number;
  /** What a blank box stands for. It shows in grey, and a step starts from it. */
  blankTenths?: number;
};

const asTyped = (tenths: number) => (tenths / 10).toFixed(1);

export function HoursStepper({
  stepTenths = 1,
  maxTenths = MAX_FLIGHT_TENTHS,
  firstTenths,
  blankTenths = 0,
  ...rest
}: HoursStepperProps) {
  const stepped = (steps: number) => {
    const isBlank = rest.value === '';
    const shown = isBlank ? blankTenths : (readHours(rest.value)?.tenths ?? 0);
    const next = (isBlank && steps > 0 && firstTenths) || Math.max(0, shown + steps * stepTenths);
    return next === 0 && blankTenths === 0 ? '' : asTyped(Math.min(maxTenths, next));
  };
  return (
    <Stepper
      aria-label={`${rest.label} hours`}
      placeholder={asTyped(blankTenths)}
      inputMode="decimal"
      maxLength={8}
      {...rest}
      stepped={stepped}
    />
  );
}
