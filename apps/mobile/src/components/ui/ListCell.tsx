import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type ListCellProps = ViewProps & { ref?: Ref<View> };

/**
 * The `CellRendererComponent` for a FlashList whose data can shrink. The web reports a layout a
 * moment late, and FlashList throws if by then the row that it was for has gone.
 */
export function ListCell({ onLayout, ...rest }: ListCellProps) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
