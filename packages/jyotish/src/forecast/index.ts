export { colourOn } from './colours';
export { findingsOver, readSphere } from './findings';
export { forecastFor, skyOn, type Forecast } from './forecast';
export { periodsOn } from './periods';
export { colourHoldsUntil, nextGreenRun, runsIn, stretchesAhead, stretchOf } from './runs';
export { themeOn, transitsOn } from './transits';
export type * from './types';
export { SPHERE_RULES } from './weights';
export { windowsIn, windowToAnnounce } from './windows';
