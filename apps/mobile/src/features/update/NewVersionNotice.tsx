import { reloadAppAsync } from 'expo';

import { useUpdate } from '@/store/updateStore';
import { Notice } from '@/ui/Notice';

export function NewVersionNotice() {
  const ready = useUpdate((update) => update.ready);
  if (!ready) return null;
  return (
    <Notice
      icon="sparkles-outline"
      message="A new version of Rotorbook is ready."
      action={{ label: 'Reload', onPress: () => void reloadAppAsync() }}
    />
  );
}
