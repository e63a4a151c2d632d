export { FilterHistoryScreen as default } from '@/features/filters/filter-history-screen';
