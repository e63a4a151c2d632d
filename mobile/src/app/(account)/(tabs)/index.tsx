export { HomeScreen as default } from '@/navigation/home-screen';
