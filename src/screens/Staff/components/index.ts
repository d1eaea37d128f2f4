export * from './ConsolePage';
export * from './KeyHint';
export * from './QueuePage';
export * from './usePushParams';
export * from './useShortcut';
