import { answers } from './answers';
import { findings } from './findings';
import { grammar } from './grammar';
import { match } from './match';
import { notices } from './notices';
import { outlook } from './outlook';
import { periods } from './periods';
import { spheres } from './spheres';
import { transits } from './transits';
import { yogas } from './yogas';

export const en = { grammar, answers, findings, match, notices, outlook, periods, spheres, transits, yogas };

/** English sets the keys that every catalog must have. */
export type Catalog = typeof en;
