import type { Questions } from './shape';

export const ml: Questions = {};
