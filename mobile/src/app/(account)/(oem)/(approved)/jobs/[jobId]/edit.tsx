export { EditJobScreen as default } from '@/features/new-job/edit-job-screen';
