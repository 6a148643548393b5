import { common } from './common';
import { connection } from './connection';
import { errors } from './errors';
import { formats } from './formats';
import { labels } from './labels';
import { mapAttribution } from './mapAttribution';
import { tabs } from './tabs';
import { validation } from './validation';

export const en = {
  common,
  connection,
  errors,
  formats,
  labels,
  mapAttribution,
  tabs,
  validation,
};
