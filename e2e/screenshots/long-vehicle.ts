export const LONG_VEHICLE = {
  vehicle_registration: 'EXCAVATOR-EX1200V-CHASSIS-0000417-PIT-7B',
  make: 'Tata Hitachi Construction Machinery',
  model: 'EX 1200V Backhoe, heavy-duty mining specification',
};
