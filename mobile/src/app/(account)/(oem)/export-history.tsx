export { ExportHistoryScreen as default } from '@/features/filters/export-history-screen';
