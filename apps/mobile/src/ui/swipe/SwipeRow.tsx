import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeActions } from './SwipeActions';
import type { SwipeRowProps } from './swipeRow.types';

/** A swipe to the left uncovers actions. Give screen readers the same ones on the child. */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps) {
  const [openId, setOpenId] = useState<string | null>(null);
  // A row that is reused while open gets a new `Swipeable`. Its own `reset` leaves the tap that
  // closes it switched on, and on iOS that takes every tap from the row.
  const [replacements, setReplacements] = useState(0);
  if (openId !== null && openId !== itemId) {
    setOpenId(null);
    setReplacements(replacements + 1);
  }
  return (
    <Swipeable
      key={replacements}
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
