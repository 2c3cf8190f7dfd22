import { auth } from './auth';
import { clock } from './clock';
import { common } from './common';
import { dates } from './dates';
import { errors } from './errors';
import { manage } from './manage';
import { scanner } from './scanner';
import { settings } from './settings';
import { shifts } from './shifts';
import { station } from './station';
import { tabs } from './tabs';
import { validation } from './validation';

export const en = {
  auth,
  clock,
  common,
  dates,
  errors,
  manage,
  scanner,
  settings,
  shifts,
  station,
  tabs,
  validation,
};
