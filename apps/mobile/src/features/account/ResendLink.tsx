import { describeResend } from '@rotorbook/domain';
import { useEffect, useState } from 'react';

import { showToast } from '@/store/toastStore';
import { useApi } from '@/store/useServices';
import { TextLink } from '@/ui/TextLink';
import { useAction } from '@/ui/useAction';

type ResendLinkProps = { email: string };

export function ResendLink({ email }: ResendLinkProps) {
  const api = useApi();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const { label, waiting } = describeResend(sentAt, now);
  const { busy, onPress } = useAction(async () => {
    await api.account.requestCode(email);
    setSentAt(Date.now());
    showToast('A new code is on its way');
  });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return <TextLink label={label} disabled={waiting || busy} onPress={onPress} />;
}
