export const yogas = {};
