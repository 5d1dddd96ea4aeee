import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeActions } from './SwipeActions';
import type { SwipeRowProps } from './swipeRow.types';

/** A swipe to the left uncovers actions. Give screen readers the same ones on the child. */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps) {
  const row = useRef<SwipeableMethods>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  useLayoutEffect(() => row.current?.reset(), [itemId]);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => setOpenId(itemId)}
      onSwipeableWillClose={() => setOpenId(null)}
      renderRightActions={(_progress, _translation, { close }) => (
        <View aria-hidden={openId !== itemId} style={styles.actions}>
          <SwipeActions actions={actions} onChosen={close} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row' },
});
