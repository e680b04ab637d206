import type { Questions } from './shape';

export const de: Questions = {};
