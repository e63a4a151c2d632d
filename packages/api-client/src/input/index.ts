export * from './email';
export * from './gstin';
export * from './numbers';
export * from './parse-result';
export * from './phone';
export * from './serial';
export * from './states';
export * from './to-zod-transform';
