import { lazy, type ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';

import { NotFoundPage } from './error-pages';
import { SessionGate } from './session-gate';

const JobApprovalsPage = lazy(() => import('@/features/job-approvals/job-approvals-page'));
const AccountsPage = lazy(() => import('@/features/accounts/accounts-page'));
const JobsPage = lazy(() => import('@/features/jobs/jobs-page'));
const JobDetailPage = lazy(() => import('@/features/job-detail/job-detail-page'));
const FiltersPage = lazy(() => import('@/features/filters/filters-page'));
const FilterHistoryPage = lazy(() => import('@/features/filters/filter-history-page'));
const CentresPage = lazy(() => import('@/features/centres/centres-page'));
const EmployeesPage = lazy(() => import('@/features/employees/employees-page'));
const RolesPage = lazy(() => import('@/features/roles/roles-page'));
const AnalyticsPage = lazy(() => import('@/features/analytics/analytics-page'));
const AuditLogPage = lazy(() => import('@/features/audit-log/audit-log-page'));
const ChangePasswordPage = lazy(() => import('@/features/auth/change-password-page'));

export function PortalRoutes(): ReactNode {
  return (
    <Routes>
      <Route element={<SessionGate />}>
        <Route index element={<Navigate to="/job-approvals" replace />} />
        <Route path="job-approvals" element={<JobApprovalsPage />} />
        <Route path="accounts" element={<AccountsPage />} />
        <Route path="jobs" element={<JobsPage />} />
        <Route path="jobs/:jobId" element={<JobDetailPage />} />
        <Route path="filters" element={<FiltersPage />} />
        <Route path="filters/:serial" element={<FilterHistoryPage />} />
        <Route path="centres" element={<CentresPage />} />
        <Route path="employees" element={<EmployeesPage />} />
        <Route path="roles" element={<RolesPage />} />
        <Route path="analytics" element={<AnalyticsPage />} />
        <Route path="audit-log" element={<AuditLogPage />} />
        <Route path="change-password" element={<ChangePasswordPage />} />
        <Route path="*" element={<NotFoundPage />} />
      </Route>
    </Routes>
  );
}
