export * from './chart';
export * from './forecast';
export * from './match';
export * from './sky';
