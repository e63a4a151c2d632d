export { PromisedDateScreen as default } from '@/features/job-detail/promised-date-screen';
