import { useState, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { haptic } from '@/services/haptics';
import { corners, themed, typeScale } from '@/theme';

import { Field, type FieldWords } from './Field';
import { useInputStyles } from './inputStyles';
import { StepButton } from './StepButton';
import { useInput } from './useInput';

const ARROW_STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

export type StepperProps = Omit<TextInputProps, 'style'> &
  FieldWords & {
    /** Follows the label, as in "NVG · part of night". */
    note?: string;
    /** The text as typed, so that a number is never lost half way. Blank is zero. */
    value: string;
    onChangeText: (text: string) => void;
    ref?: Ref<TextInput>;
  };

/** A number that is typed, or stepped with − and +. `stepped` gives the text after some steps. */
export function Stepper({
  label,
  note,
  hint,
  error,
  stepped,
  ref,
  ...rest
}: StepperProps & { stepped: (steps: number) => string }) {
  const shared = useInputStyles();
  const styles = useStyles();
  const input = useInput({ ...rest, style: styles.number }, error);
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(Infinity);

  const step = (steps: number) => {
    haptic('select');
    rest.onChangeText(stepped(steps));
  };

  const stepByArrow: TextInputProps['onKeyPress'] = (event) => {
    const steps = ARROW_STEPS[event.nativeEvent.key];
    if (steps === undefined) return;
    event.preventDefault();
    step(steps);
  };

  return (
    <Field
      label={note ? `${label} · ${note}` : label}
      hint={hint}
      error={error}
      errorId={input.errorId}
    >
      <View style={[styles.well, input.focused && styles.focused, input.outline]}>
        <StepButton icon="remove" label={`Decrease ${label}`} onStep={(steps) => step(-steps)} />
        <TextInput
          ref={ref}
          aria-label={`${label} hours`}
          placeholder="0.0"
          inputMode="decimal"
          autoComplete="off"
          maxLength={8}
          selectTextOnFocus
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
          onKeyPress={stepByArrow}
          {...input.props}
          style={[
            shared.text,
            styles.number,
            rest.value === '' && styles.blank,
            { fontSize: sizeToFit(rest.value, room / fontScale) },
          ]}
        />
        <StepButton icon="add" label={`Increase ${label}`} onStep={step} />
      </View>
    </Field>
  );
}

// A clipped number would read as another one.
function sizeToFit(text: string, room: number): number {
  const ems = [...text].reduce(
    (sum, character) => sum + (/[.,:]/.test(character) ? 0.28 : 0.64),
    0,
  );
  return Math.max(
    typeScale.badge.fontSize,
    Math.min(typeScale.number.fontSize, Math.floor(room / Math.max(1, ems))),
  );
}

const useStyles = themed(({ colors }) => ({
  well: {
    flexDirection: 'row',
    minHeight: 48,
    backgroundColor: colors.well,
    borderWidth: 1,
    borderColor: colors.well,
    borderRadius: corners.control,
  },
  focused: { backgroundColor: colors.actionTint },
  number: {
    marginHorizontal: -2,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.3,
    textAlign: 'center',
  },
  blank: { fontWeight: '400' },
}));
