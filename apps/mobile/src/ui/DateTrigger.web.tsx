import { EARLIEST_DAY, LATEST_DAY } from '@rotorbook/domain';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamily, space, TOUCH_TARGET, useTheme } from '@/theme';

import type { DateTriggerProps } from './dateChoice';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { useTypedDay } from './useTypedDay';

/**
 * Lays a text box over its children, unseen until it has the focus. A finger, or a click on the
 * icon, opens the browser's calendar. The browser's date input is never typed in, since it turns
 * a two-digit year or an impossible day into another date.
 */
export function DateTrigger({ children, style, endsInIcon, ...choice }: DateTriggerProps) {
  const { label, value, min = EARLIEST_DAY, max = LATEST_DAY } = choice;
  const { colors, tones } = useTheme();
  const typed = useTypedDay(choice);
  const [focused, setFocused] = useState(false);
  const box = useRef<HTMLInputElement>(null);
  const calendar = useRef<HTMLInputElement>(null);
  const byFinger = useRef(false);
  // A browser is slow to make its first date input, and no screen needs to wait for that.
  const hasPainted = useDeferredValue(true, false);
  const editing = focused || typed.error !== undefined;

  // Another chip of the group replaces what was typed, even one whose day was already chosen.
  const discard = useEffectEvent(typed.discard);
  useEffect(() => {
    const group = box.current?.closest('[role="group"]');
    const onClick = ({ target }: Event) => {
      if (target instanceof Element && target.closest('[role="radio"]')) discard();
    };
    group?.addEventListener('click', onClick);
    return () => group?.removeEventListener('click', onClick);
  }, []);

  const openCalendar = () => {
    // Safari on an iPhone opens it on focus, and ignores `showPicker`.
    if (byFinger.current) calendar.current?.focus();
    calendar.current?.showPicker();
  };
  const edge = typed.error ? tones.red : tones.action;

  return (
    <>
      <View
        onPointerDown={({ nativeEvent }) => {
          byFinger.current = nativeEvent.pointerType === 'touch';
        }}
        style={[style, editing && styles.editing]}
      >
        {children}
        {hasPainted && (
          <input
            ref={calendar}
            type="date"
            aria-hidden
            tabIndex={-1}
            required
            value={typed.error ? '' : (value ?? '')}
            min={min}
            max={max}
            onChange={({ target }) => target.value && typed.choose(target.value)}
            onKeyDown={() => box.current?.focus()}
            style={{ ...cover, opacity: 0, pointerEvents: 'none' }}
          />
        )}
        <input
          ref={box}
          aria-label={label}
          aria-invalid={typed.error !== undefined}
          autoComplete="off"
          placeholder="mm/dd/yy"
          maxLength={24}
          value={typed.text}
          onChange={({ target }) => typed.type(target.value)}
          onMouseDown={(event) => {
            if (focused) return;
            // A finger brings up no keyboard, and a first click leaves the whole date selected.
            event.preventDefault();
            if (!byFinger.current) event.currentTarget.focus();
          }}
          onClick={() => byFinger.current && !focused && openCalendar()}
          onKeyDown={({ key }) => {
            if (key === 'Enter') typed.finish();
            if (key === 'ArrowDown') calendar.current?.showPicker();
          }}
          onFocus={({ target }) => {
            target.select();
            setFocused(true);
          }}
          onBlur={() => {
            typed.finish();
            setFocused(false);
          }}
          style={{
            ...cover,
            opacity: editing ? 1 : 0,
            color: colors.text,
            background: colors.card,
            boxShadow: `0 0 0 ${focused ? 2 : 1}px ${edge}`,
          }}
        />
        {(editing || endsInIcon) && (
          <div
            title="Open the calendar"
            onMouseDown={(event) => event.preventDefault()}
            onClick={openCalendar}
            style={icon}
          >
            {editing && <Icon name="calendar-outline" size={18} tone="action" />}
          </div>
        )}
      </View>
      <FieldError message={typed.error} style={styles.error} />
    </>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.xxl}px 0 ${space.sm}px`,
  border: 0,
  borderRadius: 'inherit',
  outline: 0,
  fontFamily,
  fontSize: 16,
};

const icon: CSSProperties = {
  position: 'absolute',
  inset: '0 0 0 auto',
  display: 'grid',
  placeItems: 'center',
  width: TOUCH_TARGET,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  // Above a field's Clear button, whose place the icon takes.
  editing: { minWidth: 150, zIndex: 1 },
  error: { width: '100%', marginTop: space.xxs },
});
