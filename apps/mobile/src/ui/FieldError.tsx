import { useContext, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import { UnfoldContext } from './Folded';
import { FormScrollContext, SubmitCountContext, useFormScope } from './FormScope';
import { Icon } from './Icon';
import { Text } from './Text';
import { LIVE_REGION, useAnnouncement } from './useAnnouncement';

type FieldErrorProps = {
  message: string | undefined;
  id?: string;
  style?: StyleProp<ViewStyle>;
};

/** A field's message. A failed save scrolls to the first one, and opens a fold that hides it. */
export function FieldError(props: FieldErrorProps) {
  return props.message ? <Message {...props} /> : null;
}

function Message({ message, id, style }: FieldErrorProps) {
  const view = useRef<View>(null);
  const scroll = useContext(FormScrollContext);
  const { addError } = useFormScope();
  const submitCount = useContext(SubmitCountContext);
  const unfold = useEffectEvent(useContext(UnfoldContext));

  useAnnouncement(message);
  useLayoutEffect(() => addError({ view, scroll }), [addError, scroll]);
  useLayoutEffect(() => unfold(), [submitCount]);

  return (
    <View ref={view} id={id} role="alert" {...LIVE_REGION} style={[styles.error, style]}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} tone="red" />
      </View>
      <Text variant="caption" tone="red" weight="medium">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxs, maxWidth: '100%' },
  icon: { paddingTop: 1 },
});
