import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Column } from './Column';
import { SubmitCountContext } from './FormScope';

/** Opens every fold around a field. */
export const UnfoldContext = createContext<() => void>(() => undefined);

type FoldedProps = {
  open: boolean;
  /** Called when a save finds an error inside. */
  onOpen: () => void;
  /** Set where the form knows that no error is inside, which spares a slow save the drawing. */
  valid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A column of fields that can be out of sight. Closed, it costs nothing until a save fails. */
export function Folded({ open, onOpen, valid, style, children }: FoldedProps) {
  const unfoldOuter = useContext(UnfoldContext);
  // Only a mounted field can say that it has an error.
  const submitted = useContext(SubmitCountContext) > 0;
  if (!open && (valid || !submitted)) return null;

  const unfold = () => {
    if (!open) onOpen();
    unfoldOuter();
  };
  return (
    <Column style={[style, !open && styles.closed]}>
      <UnfoldContext value={unfold}>{children}</UnfoldContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  closed: { display: 'none' },
});
