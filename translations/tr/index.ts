import type { en } from '../en';
import { common } from './common';
import { connection } from './connection';
import { errors } from './errors';
import { formats } from './formats';
import { labels } from './labels';
import { map } from './map';
import { mapAttribution } from './mapAttribution';
import { tabs } from './tabs';
import { units } from './units';
import { validation } from './validation';

export const tr: typeof en = {
  common,
  connection,
  errors,
  formats,
  labels,
  map,
  mapAttribution,
  tabs,
  units,
  validation,
};
