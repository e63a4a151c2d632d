export { RootNavigator as default } from '@/navigation/root-navigator';
