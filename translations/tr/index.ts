import { discard } from './discard';
import { dispatch } from './dispatch';
import { operations } from './operations';
import { recipients } from './recipients';
import type { en } from '../en';
import { common } from './common';
import { connection } from './connection';
import { errors } from './errors';
import { formats } from './formats';
import { labels } from './labels';
import { map } from './map';
import { mapAttribution } from './mapAttribution';
import { offers } from './offers';
import { sharing } from './sharing';
import { tabs } from './tabs';
import { units } from './units';
import { tasks } from './tasks';
import { validation } from './validation';

export const tr: typeof en = {
  common,
  connection,
  discard,
  dispatch,
  errors,
  formats,
  labels,
  map,
  mapAttribution,
  offers,
  operations,
  recipients,
  sharing,
  tabs,
  tasks,
  units,
  validation,
};
