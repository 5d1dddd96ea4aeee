import { type Href, router } from 'expo-router';

import { confirmDiscard } from '@/store/confirmStore';
import { discardDraft, useDrafts } from '@/store/draftStore';
import { Notice } from '@/ui/Notice';

/** Leads back to the latest form that was closed before the pilot had finished with it. */
export function UnsavedFormNotice() {
  const draft = useDrafts(({ waiting }) => waiting[0]);
  if (!draft) return null;

  const discardLabel = `Discard the unsaved ${draft.noun}`;
  const discard = async () => {
    const words = { title: `${discardLabel}?`, cancelLabel: 'Keep it' };
    if (await confirmDiscard(words)) await discardDraft(draft.id);
  };
  return (
    <Notice
      icon="create-outline"
      message={`Unsaved ${draft.noun}`}
      action={{ label: 'Continue', onPress: () => router.navigate(draft.href as Href) }}
      dismiss={{ label: discardLabel, onPress: discard }}
    />
  );
}
