export type { Grounds as PlacementGrounds } from './check';
export { applyEdits, falsePlacementsIn, placementFilter, type Edit } from './filter';
