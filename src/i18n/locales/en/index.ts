import access from './access.json';
import attendance from './attendance.json';
import common from './common.json';
import imports from './imports.json';
import kiosk from './kiosk.json';
import schedule from './schedule.json';
import settings from './settings.json';
import setup from './setup.json';
import students from './students.json';

export default {
  common,
  kiosk,
  access,
  setup,
  schedule,
  students,
  attendance,
  imports,
  settings,
};
