import './services/strictZod';
import './theme/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';

import { ConsoleRoutes } from './ConsoleRoutes';
import { Gate } from './features/access';
import { queryClient } from './services/api';
import { sessionToken, themeChoice } from './services/storedValue';
import { CrashBoundary } from './shell/CrashBoundary';
import { installThemeVariables } from './theme/variables';

function applyThemeChoice() {
  document.documentElement.dataset.theme = themeChoice.get() ?? 'system';
}

installThemeVariables();
applyThemeChoice();
themeChoice.subscribe(applyThemeChoice);
sessionToken.subscribe(() => queryClient.clear());

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      {/* The search box keeps its text in the address, and typing cannot wait for a transition. */}
      <BrowserRouter basename={import.meta.env.BASE_URL} useTransitions={false}>
        <CrashBoundary>
          <Gate>
            <ConsoleRoutes />
          </Gate>
        </CrashBoundary>
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
