export { ExistingJobsScreen as default } from '@/features/job-list/existing-jobs-screen';
