export { compareCharts } from './compare';
export * from './types';
