export { TransferScreen as default } from '@/features/job-detail/transfer-screen';
