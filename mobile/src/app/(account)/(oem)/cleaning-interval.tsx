export { CleaningIntervalScreen as default } from '@/features/filters/cleaning-interval-screen';
