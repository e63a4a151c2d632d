export { RaiseIssueScreen as default } from '@/features/job-detail/raise-issue-screen';
