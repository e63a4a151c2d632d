export * from './notifications';
export * from './push-devices';
