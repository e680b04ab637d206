export { aspectedSigns } from './aspects';
export { castChart } from './cast';
export { majorPeriods, periodsAt, subPeriods } from './periods';
export { saturnIntervals, saturnPhaseOf } from './saturn';
export type * from './types';
export { YOGA_KEYS } from './yogas/keys';
