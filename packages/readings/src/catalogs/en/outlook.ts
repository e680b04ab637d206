export const outlook = {};
