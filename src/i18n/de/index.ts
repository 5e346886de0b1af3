import type {en} from '../en';
import body from './body.json';
import charts from './charts.json';
import common from './common.json';
import count from './count.json';
import goals from './goals.json';
import health from './health.json';
import milestones from './milestones.json';
import overview from './overview.json';
import pace from './pace.json';
import records from './records.json';
import reminders from './reminders.json';
import run from './run.json';
import settings from './settings.json';
import share from './share.json';
import units from './units.json';

export const de: typeof en = {
  body,
  charts,
  common,
  count,
  goals,
  health,
  milestones,
  overview,
  pace,
  records,
  reminders,
  run,
  settings,
  share,
  units,
};
