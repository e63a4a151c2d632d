export { ContactDetailsScreen as default } from '@/features/profile/contact-details-screen';
