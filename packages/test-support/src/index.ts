export * from './accounts';
export * from './colleagues';
export * from './fixtures';
export * from './identifiers';
export * from './jobs';
export * from './mailbox';
export * from './processes';
export * from './sessions';
