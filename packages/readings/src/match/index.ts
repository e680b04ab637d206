export { describeComparison, type PairNames } from './describe';
