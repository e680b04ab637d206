import type { Questions } from './shape';

export const zh: Questions = {};
