export { CentreScreen as default } from '@/features/centre/centre-screen';
