import type { en } from '../en';
import { common } from './common';
import { errors } from './errors';
import { formats } from './formats';
import { labels } from './labels';
import { mapAttribution } from './mapAttribution';
import { tabs } from './tabs';
import { validation } from './validation';

export const tr: typeof en = {
  common,
  errors,
  formats,
  labels,
  mapAttribution,
  tabs,
  validation,
};
