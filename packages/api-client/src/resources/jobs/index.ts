export * from './actions';
export * from './images';
export * from './jobs';
export * from './quality-check';
export * from './reports';
export * from './serials';
export * from './vehicles';
