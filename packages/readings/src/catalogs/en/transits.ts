export const transits = {};
