import type { Questions } from './shape';

export const es: Questions = {};
