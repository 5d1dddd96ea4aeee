import { StyleSheet, View } from 'react-native';

import { useMailOffer } from '@/store/reminderStore';
import { useEmail } from '@/store/sessionStore';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { useMailReminders } from './useMailReminders';

/** Follows the saving of a requirement, until the aviator has chosen on any device. */
export function MailRemindersOffer() {
  return useMailOffer((offer) => offer.isDue) ? <Question /> : null;
}

function Question() {
  const email = useEmail();
  const { query, choose, saving } = useMailReminders();
  if (query.data?.enabled !== null) return null;

  return (
    <Card style={styles.card}>
      <Row gap="sm" align="flex-start" style={styles.question}>
        <IconTile icon="mail-outline" />
        <View style={styles.words}>
          <Text weight="semibold">Get reminders by e-mail?</Text>
          <Caption>When an item turns amber, and on its last day. One a day at most.</Caption>
        </View>
      </Row>
      <Row wrap justify="flex-end">
        <Button
          label="No thanks"
          variant="quiet"
          size="small"
          busy={saving === false}
          onPress={() => choose(false, 'You can turn e-mail reminders on in Profile')}
        />
        <Button
          label="Turn on"
          variant="tinted"
          size="small"
          busy={saving === true}
          onPress={() => choose(true, `Reminders will go to ${email}`)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  question: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  words: { flex: 1 },
});
