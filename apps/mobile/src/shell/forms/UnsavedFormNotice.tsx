import { type Href, router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { confirmDiscard } from '@/store/confirmStore';
import { discardDraft, useDrafts } from '@/store/draftStore';
import { space } from '@/theme';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { TextLink } from '@/ui/TextLink';

/** Leads back to the latest form that was closed before the pilot had finished with it. */
export function UnsavedFormNotice() {
  const draft = useDrafts(({ waiting }) => waiting[0]);
  if (!draft) return null;

  const discard = async () => {
    const words = { title: `Discard the unsaved ${draft.noun}?`, cancelLabel: 'Keep it' };
    if (await confirmDiscard(words)) await discardDraft(draft.id);
  };
  return (
    <Notice
      icon="create-outline"
      title={`Unsaved ${draft.noun}`}
      message="What you typed is kept on this device."
    >
      <Row gap="lg" wrap style={styles.links}>
        <TextLink label="Continue" onPress={() => router.navigate(draft.href as Href)} />
        <TextLink label="Discard" tone="secondary" onPress={discard} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: space.xs },
});
