import { ScrollView, StyleSheet } from 'react-native';

import { useQuestion } from '@/store/confirmStore';
import { space } from '@/theme';

import { Button } from '../Button';
import { Row } from '../Row';
import { Text } from '../Text';
import { DialogPanel } from './DialogPanel';

/** Shows what `confirm` asks. */
export function QuestionDialog() {
  const question = useQuestion((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <DialogPanel label={title} onClose={() => answer(false)}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {message ? <Text tone="secondary">{message}</Text> : null}
        <Row wrap style={styles.answers}>
          <Button label={cancelLabel} variant="secondary" grow onPress={() => answer(false)} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            grow
            onPress={() => answer(true)}
          />
        </Row>
      </ScrollView>
    </DialogPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xs, padding: space.lg },
  answers: { marginTop: space.sm },
});
