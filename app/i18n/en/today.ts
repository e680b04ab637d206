export const today = {};
export const sphere = {};
