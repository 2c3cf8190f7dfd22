import type { Messages } from '../en';

import { account } from './account';
import { auth } from './auth';
import { clock } from './clock';
import { common } from './common';
import { corrections } from './corrections';
import { dates } from './dates';
import { deliveries } from './deliveries';
import { drafts } from './drafts';
import { errors } from './errors';
import { finance } from './finance';
import { home } from './home';
import { kiosks } from './kiosks';
import { manage } from './manage';
import { payroll } from './payroll';
import { reports } from './reports';
import { scanner } from './scanner';
import { settings } from './settings';
import { shiftEditor } from './shiftEditor';
import { shifts } from './shifts';
import { station } from './station';
import { stores } from './stores';
import { tabs } from './tabs';
import { team } from './team';
import { validation } from './validation';

export const es: Messages = {
  account,
  auth,
  clock,
  common,
  corrections,
  dates,
  deliveries,
  drafts,
  errors,
  finance,
  home,
  kiosks,
  manage,
  payroll,
  reports,
  scanner,
  settings,
  shiftEditor,
  shifts,
  station,
  stores,
  tabs,
  team,
  validation,
};
