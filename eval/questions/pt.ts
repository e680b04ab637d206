import type { Questions } from './shape';

export const pt: Questions = {};
