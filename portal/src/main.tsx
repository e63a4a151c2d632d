// First, so that it runs before any schema is defined.
import '@/lib/content-security-policy';
import '@/theme/global.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { AppRoot } from '@/app-root';
import { syncSessionAcrossTabs } from '@/stores/session-store';

syncSessionAcrossTabs();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <AppRoot />
  </StrictMode>,
);
