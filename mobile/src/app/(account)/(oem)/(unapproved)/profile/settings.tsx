export { AccountSettingsScreen as default } from '@/features/profile/account-settings';
