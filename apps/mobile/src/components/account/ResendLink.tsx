import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { TextLink } from '@/components/ui/TextLink';
import { useApi } from '@/hooks/useServices';
import { showToast } from '@/store/toastStore';

const WAIT_SECONDS = 30;

type ResendLinkProps = { email: string };

export function ResendLink({ email }: ResendLinkProps) {
  const api = useApi();
  const [secondsLeft, setSecondsLeft] = useState(WAIT_SECONDS);
  const waiting = secondsLeft > 0;
  const resending = useMutation({
    mutationFn: () => api.account.requestCode(email),
    onError: (error) => showToast(error.message, { failed: true }),
    onSuccess() {
      setSecondsLeft(WAIT_SECONDS);
      showToast('A new code is on its way');
    },
  });

  // Counted by the clock, since timers stop while the pilot is in the mail app.
  useEffect(() => {
    if (!waiting) return;
    const readyAt = Date.now() + WAIT_SECONDS * 1000;
    const timer = setInterval(
      () => setSecondsLeft(Math.round((readyAt - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [waiting]);

  return (
    <TextLink
      label={waiting ? `Resend in ${secondsLeft} s` : 'Resend code'}
      disabled={waiting || resending.isPending}
      onPress={() => resending.mutate()}
    />
  );
}
