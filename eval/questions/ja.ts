import type { Questions } from './shape';

export const ja: Questions = {};
