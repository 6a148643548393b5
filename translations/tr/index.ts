import type { en } from '../en';
import { account } from './account';
import { alerts } from './alerts';
import { attention } from './attention';
import { auth } from './auth';
import { background } from './background';
import { backup } from './backup';
import { common } from './common';
import { connection } from './connection';
import { contact } from './contact';
import { desk } from './desk';
import { discard } from './discard';
import { dispatch } from './dispatch';
import { duty } from './duty';
import { errors } from './errors';
import { exportFiles } from './exportFiles';
import { formats } from './formats';
import { hazards } from './hazards';
import { labels } from './labels';
import { layers } from './layers';
import { map } from './map';
import { mapAttribution } from './mapAttribution';
import { mapTools } from './mapTools';
import { members } from './members';
import { messages } from './messages';
import { notifications } from './notifications';
import { offers } from './offers';
import { offlineMaps } from './offlineMaps';
import { operations } from './operations';
import { organization } from './organization';
import { paging } from './paging';
import { privacy } from './privacy';
import { pushes } from './pushes';
import { readiness } from './readiness';
import { recipients } from './recipients';
import { record } from './record';
import { replay } from './replay';
import { reports } from './reports';
import { rollCalls } from './rollCalls';
import { settings } from './settings';
import { sharing } from './sharing';
import { sos } from './sos';
import { suggestions } from './suggestions';
import { tabs } from './tabs';
import { taskDetail } from './taskDetail';
import { taskList } from './taskList';
import { tasks } from './tasks';
import { teams } from './teams';
import { timeline } from './timeline';
import { units } from './units';
import { unsentItems } from './unsentItems';
import { validation } from './validation';

export const tr: typeof en = {
  account,
  alerts,
  attention,
  auth,
  background,
  backup,
  common,
  connection,
  contact,
  desk,
  discard,
  dispatch,
  duty,
  errors,
  exportFiles,
  formats,
  hazards,
  labels,
  layers,
  map,
  mapAttribution,
  mapTools,
  members,
  messages,
  notifications,
  offers,
  offlineMaps,
  operations,
  paging,
  privacy,
  organization,
  pushes,
  readiness,
  recipients,
  record,
  replay,
  reports,
  rollCalls,
  settings,
  sharing,
  sos,
  tabs,
  taskDetail,
  taskList,
  suggestions,
  tasks,
  teams,
  timeline,
  units,
  unsentItems,
  validation,
};
