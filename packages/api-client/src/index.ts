export * from './client';
export { ApiError, hasErrorCode, hasErrorStatus } from './errors';
export type * from './generated';
export * from './input';
export * from './resources/accounts';
export * from './resources/centres';
export * from './resources/jobs';
export * from './resources/notifications';
export type { UploadFile, UploadOptions } from './upload';
