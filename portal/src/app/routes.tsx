import { lazy } from 'react';
import { Navigate, type RouteObject } from 'react-router';

import { CrashPage, NotFoundPage } from './error-pages';
import { SessionGate } from './session-gate';

export const routes: RouteObject[] = [
  {
    Component: SessionGate,
    ErrorBoundary: CrashPage,
    children: [
      { index: true, element: <Navigate to="/job-approvals" replace /> },
      {
        path: 'job-approvals',
        Component: lazy(() => import('@/features/job-approvals/job-approvals-page')),
      },
      { path: 'accounts', Component: lazy(() => import('@/features/accounts/accounts-page')) },
      { path: 'centres', Component: lazy(() => import('@/features/centres/centres-page')) },
      { path: 'employees', Component: lazy(() => import('@/features/employees/employees-page')) },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
