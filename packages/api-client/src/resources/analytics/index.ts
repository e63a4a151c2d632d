export * from './analytics';
export * from './filters';
export * from './history-export';
