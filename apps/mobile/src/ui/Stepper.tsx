import { useState, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { haptic } from '@/services/haptics';
import { corners, themed, TOUCH_TARGET, typeScale } from '@/theme';

import { Field, type FieldWords } from './Field';
import { Icon } from './Icon';
import { useInputStyles } from './inputStyles';
import { Tappable } from './Tappable';
import { useInput } from './useInput';

const STEPS_WHEN_HELD = 10;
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

  // Tab skips these, since the arrow keys step the number itself.
  const button = (icon: 'add' | 'remove', verb: string, direction: number) => (
    <Tappable
      aria-label={`${verb} ${label}`}
      tabIndex={-1}
      repeatable
      onPress={() => step(direction)}
      onLongPress={() => step(direction * STEPS_WHEN_HELD)}
      style={[styles.button, input.focused && styles.buttonFocused]}
    >
      <Icon name={icon} size={18} />
    </Tappable>
  );

  return (
    <Field
      label={note ? `${label} · ${note}` : label}
      hint={hint}
      error={error}
      errorId={input.errorId}
    >
      <View style={[styles.well, input.focused && styles.focused, input.outline]}>
        {button('remove', 'Decrease', -1)}
        <TextInput
          ref={ref}
          autoComplete="off"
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
        {button('add', 'Increase', 1)}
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
  // The border has the well's colour, so the button looks smaller than its touch target.
  button: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 3,
    borderColor: colors.well,
    borderRadius: corners.control,
  },
  buttonFocused: { borderColor: colors.actionTint },
  number: {
    marginHorizontal: -2,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.3,
    textAlign: 'center',
  },
  blank: { fontWeight: '400' },
}));
