import { formatDay, readTypedDay, type Day } from '@rotorbook/domain';
import { useContext, useLayoutEffect, useState } from 'react';

import { useToday } from '@/store/useToday';

import type { DateChoice } from './dateChoice';
import { SubmitCountContext, useFormScope } from './FormScope';

type Typing = {
  text: string;
  error?: string;
  /** The form's value once it has heard of this text. Any other value came from elsewhere. */
  value: Day | null;
  /** The error waits until the pilot leaves the box or tries to save. */
  finished: boolean;
  submitCount: number;
};

/** The text of a date box. The form gets only real days, and cannot save while the text is none. */
export function useTypedDay({ value, onChange, onClear, min, max }: DateChoice) {
  const today = useToday();
  const { blockSaving } = useFormScope();
  const submitCount = useContext(SubmitCountContext);
  const [typing, setTyping] = useState<Typing | null>(null);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if ((value || null) !== typing?.value) setTyping(null);
  }

  const invalid = typing?.error !== undefined;
  useLayoutEffect(() => (invalid ? blockSaving() : undefined), [invalid, blockSaving]);

  const type = (text: string) => {
    const { day, error } = readTypedDay(text, { today, min, max });
    const leftBlank = text.trim() === '' && (onClear !== undefined || !value);
    setTyping({
      text,
      error: leftBlank ? undefined : error,
      value: day ?? null,
      finished: false,
      submitCount,
    });
    if (day) onChange(day);
    else if (value) onClear?.();
  };

  const showsError = typing && (typing.finished || typing.submitCount !== submitCount);
  return {
    text: typing?.text ?? (value ? formatDay(value) : ''),
    error: showsError ? typing.error : undefined,
    type,
    finish: () => setTyping(invalid ? { ...typing, finished: true } : null),
    discard: () => setTyping(null),
    choose(day: Day) {
      setTyping(null);
      onChange(day);
    },
  };
}
