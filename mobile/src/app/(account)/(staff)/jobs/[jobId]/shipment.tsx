export { ShipmentScreen as default } from '@/features/job-detail/shipment-screen';
