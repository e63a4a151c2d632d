export * from './centres';
export * from './cities';
