export { readBirthClock } from './birth-clock';
export { placeById } from './gazetteer';
export { searchPlaces } from './search';
