import type { Questions } from './shape';

export const te: Questions = {};
