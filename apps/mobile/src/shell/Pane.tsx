import { StyleSheet, View, type ViewProps } from 'react-native';

import { inertProps } from '@/ui/inertProps';

import { useLayerFocus } from './layers/useLayerFocus';
import { notePaneInUse, type PaneKind } from './paneRouter';

type PaneProps = ViewProps & { kind: PaneKind; onTop: boolean; covered: boolean };

/** Holds one screen. A covered one stays laid out, so a long list keeps its place. */
export function Pane({ kind, onTop, covered, style, ...rest }: PaneProps) {
  const ref = useLayerFocus(onTop, kind === 'stack' ? 'layer' : 'nowhere');
  const noteUse = () => {
    notePaneInUse(kind);
    return false;
  };
  return (
    <View
      ref={ref}
      {...inertProps(covered)}
      onFocus={noteUse}
      onStartShouldSetResponderCapture={noteUse}
      {...rest}
      style={[styles.pane, style]}
    />
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', top: 0, bottom: 0, outlineWidth: 0 },
});
