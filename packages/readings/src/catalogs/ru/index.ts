import type { Catalog } from '../en';
import { actions } from './actions';
import { answers } from './answers';
import { findings } from './findings';
import { grammar } from './grammar';
import { match } from './match';
import { minors } from './minors';
import { notices } from './notices';
import { outlook } from './outlook';
import { periods } from './periods';
import { questions } from './questions';
import { restated } from './restated';
import { spheres } from './spheres';
import { taras } from './taras';
import { transits } from './transits';
import { yogas } from './yogas';

export const ru: Catalog = {
  actions,
  answers,
  findings,
  grammar,
  match,
  minors,
  notices,
  outlook,
  periods,
  questions,
  restated,
  spheres,
  taras,
  transits,
  yogas,
};
