export { NewJobScreen as default } from '@/features/new-job/new-job-screen';
