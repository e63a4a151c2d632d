export { ChooseCentreScreen as default } from '@/features/choose-centre/choose-centre-screen';
