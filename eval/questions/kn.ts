import type { Questions } from './shape';

export const kn: Questions = {};
