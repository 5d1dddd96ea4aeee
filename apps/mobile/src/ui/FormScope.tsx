import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import type { ScrollView, View } from 'react-native';

import { scrollToFirstError } from './scrollToError';
import { useReducedMotion } from './useReducedMotion';

// A form validates in promises, so its errors are drawn a moment after the press.
const VALIDATION_MS = 100;

export type ShownError = {
  view: RefObject<View | null>;
  scroll: RefObject<ScrollView | null> | null;
};

type Scope = {
  /** Returns the way to remove it. */
  addError: (error: ShownError) => () => void;
  /** For a field whose text the form cannot hold. Returns the way to allow saving again. */
  blockSaving: () => () => void;
  /** Runs `save` unless a field blocks it, and then brings the first error into view. */
  submit: (save?: () => void) => void;
};

const ScopeContext = createContext<Scope>({
  addError: () => () => undefined,
  blockSaving: () => () => undefined,
  submit: (save) => save?.(),
});

/** How many saves have left this form open. */
export const SubmitCountContext = createContext(0);

/** The scroll view around a field. It is null in a dock or a sheet's footer. */
export const FormScrollContext = createContext<ShownError['scroll']>(null);

export const useFormScope = () => useContext(ScopeContext);

/** Joins the save buttons of a screen or a sheet to the errors of its fields. */
export function FormScope({ children }: { children: ReactNode }) {
  const [errors] = useState(() => new Set<ShownError>());
  const [submitCount, setSubmitCount] = useState(0);
  const blockingFields = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const [scope] = useState<Scope>(() => ({
    addError(error) {
      errors.add(error);
      return () => void errors.delete(error);
    },
    blockSaving() {
      blockingFields.current += 1;
      return () => {
        blockingFields.current -= 1;
      };
    },
    submit(save) {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setSubmitCount((count) => count + 1), VALIDATION_MS);
      if (blockingFields.current === 0) save?.();
    },
  }));
  useEffect(() => () => clearTimeout(timer.current), []);

  useEffect(() => {
    if (submitCount === 0) return;
    // By the next frame, the folds that hid an error are open.
    const frame = requestAnimationFrame(() =>
      scrollToFirstError([...errors], !useReducedMotion.getState()),
    );
    return () => cancelAnimationFrame(frame);
  }, [errors, submitCount]);

  return (
    <ScopeContext value={scope}>
      <SubmitCountContext value={submitCount}>
        <FormScrollContext value={null}>{children}</FormScrollContext>
      </SubmitCountContext>
    </ScopeContext>
  );
}
