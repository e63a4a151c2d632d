export * from './auth';
export * from './employees';
export * from './me';
export * from './organisations';
