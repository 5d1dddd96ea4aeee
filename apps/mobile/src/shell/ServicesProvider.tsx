import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import type { Services } from '@/services/services';
import { serverQueries } from '@/store/serverQueries';
import { useSession } from '@/store/sessionStore';
import { connectSession, watchSession } from '@/store/sessionWatch';
import { ConnectionContext } from '@/store/useServices';

type ServicesProviderProps = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  const [currentConnection] = useState(() => connectSession(services));
  const connection = useSession(currentConnection);
  useEffect(() => watchSession(currentConnection), [currentConnection]);
  return (
    <ConnectionContext value={connection}>
      <QueryClientProvider client={serverQueries}>{children}</QueryClientProvider>
    </ConnectionContext>
  );
}
