import type { Questions } from './shape';

export const fr: Questions = {};
