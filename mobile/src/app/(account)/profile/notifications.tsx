export { NotificationSettingsScreen as default } from '@/features/updates/notification-settings-screen';
