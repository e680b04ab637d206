import { alerts } from './alerts';
import { chart } from './chart';
import { chat } from './chat';
import { common, tabs } from './common';
import { errors, fieldErrors } from './errors';
import { match } from './match';
import { profile } from './profile';
import { settings } from './settings';
import { signIn } from './signIn';
import { sphere, today } from './today';

export const en = {
  common,
  tabs,
  errors,
  fieldErrors,
  signIn,
  profile,
  today,
  sphere,
  chart,
  chat,
  match,
  alerts,
  settings,
};
