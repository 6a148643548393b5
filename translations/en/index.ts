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
<<<<<<< Updated upstream
import { units } from './units';
=======
import { tasks } from './tasks';
>>>>>>> Stashed changes
import { validation } from './validation';

export const en = {
  common,
  connection,
  errors,
  formats,
  labels,
  map,
  mapAttribution,
  offers,
  sharing,
  tabs,
<<<<<<< Updated upstream
  units,
=======
  tasks,
>>>>>>> Stashed changes
  validation,
};
