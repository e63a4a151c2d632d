export { AdvanceScreen as default } from '@/features/job-detail/advance-screen';
