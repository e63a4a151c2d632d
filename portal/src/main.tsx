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
