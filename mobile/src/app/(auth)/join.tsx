export { JoinScreen as default } from '@/features/auth/join-screen';
