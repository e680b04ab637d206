export * from './match';
export * from './notices';
export * from './outlook';
export * from './placements';
export * from './reader';
export * from './subject';
export * from './words';
export * from './yogas';
