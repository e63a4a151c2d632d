import { lazy, type ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';

import { NotFoundPage } from './error-pages';
import { SessionGate } from './session-gate';

const JobApprovalsPage = lazy(() => import('@/features/job-approvals/job-approvals-page'));
const AccountsPage = lazy(() => import('@/features/accounts/accounts-page'));
const CentresPage = lazy(() => import('@/features/centres/centres-page'));
const EmployeesPage = lazy(() => import('@/features/employees/employees-page'));

export function PortalRoutes(): ReactNode {
  return (
    <Routes>
      <Route element={<SessionGate />}>
        <Route index element={<Navigate to="/job-approvals" replace />} />
        <Route path="job-approvals" element={<JobApprovalsPage />} />
        <Route path="accounts" element={<AccountsPage />} />
        <Route path="centres" element={<CentresPage />} />
        <Route path="employees" element={<EmployeesPage />} />
        <Route path="*" element={<NotFoundPage />} />
      </Route>
    </Routes>
  );
}
