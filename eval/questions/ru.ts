import type { Questions } from './shape';

export const ru: Questions = {};
