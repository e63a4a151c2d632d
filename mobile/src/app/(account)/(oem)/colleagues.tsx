export { ColleaguesScreen as default } from '@/features/colleagues/colleagues-screen';
