export { CompanyDetailsScreen as default } from '@/features/profile/company-details-screen';
