export * from './accounts';
export * from './alerts';
export * from './chat';
export * from './counters';
export * from './matches';
export * from './profiles';
