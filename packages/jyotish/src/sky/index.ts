export { friendship, lordOf, RULERS } from './dignity';
export { skyEvents, stayAround } from './events';
export { placementAt, skyAt } from './placement';
export type * from './types';
export { houseFrom, signOfHouse } from './zodiac';
