import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { keepCellInOrder } from './cellOrder';

type ListCellProps = ViewProps & { index: number; ref?: Ref<View | null> };

export function ListCell({ index, onLayout, ref, ...rest }: ListCellProps) {
  const cell = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => cell.current, []);

  useLayoutEffect(() => {
    if (cell.current instanceof Element) keepCellInOrder(cell.current, index);
  }, [index]);

  // The web reports a layout a moment late, and FlashList throws if that row has gone by then.
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);

  return <View ref={cell} {...rest} onLayout={(event) => report.current?.(event)} />;
}
