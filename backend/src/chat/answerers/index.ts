import type { Settings } from '../../settings';
import { modelAnswerer } from '../model/answerer';
import type { Answerer } from './answerer';
import { builtinAnswerer } from './builtin';
import { standinAnswerer } from './standin';

export type { Answerer };
export { builtinAnswerer };

/** The answerer that `AI_PROVIDER` names. */
export function createAnswerer({ AI_PROVIDER, AI_BASE_URL, AI_MODEL, AI_API_KEY }: Settings): Answerer {
  if (AI_PROVIDER === 'model' && AI_BASE_URL && AI_MODEL) {
    return modelAnswerer({ baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY });
  }
  return AI_PROVIDER === 'standin' ? standinAnswerer : builtinAnswerer;
}
