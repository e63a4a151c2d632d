export { QcEntryScreen as default } from '@/features/qc-entry/qc-entry-screen';
