export { compareCharts } from './compare';
export * from './types';
export { manglikOf } from './manglik';
