import type { Questions } from './shape';

export const ta: Questions = {};
