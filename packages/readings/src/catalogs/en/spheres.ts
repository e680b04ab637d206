export const spheres = {};
