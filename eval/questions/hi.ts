import type { Questions } from './shape';

export const hi: Questions = {};
