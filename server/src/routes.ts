import { authRoutes } from './auth/auth-routes.js';
import { awardRoutes } from './awards/award-routes.js';
import { beltRoutes } from './belts/belt-routes.js';
import { cancellationRoutes } from './cancellations/cancellation-routes.js';
import { checkInRoutes } from './check-ins/check-in-routes.js';
import { deviceRoutes } from './devices/device-routes.js';
import { exportRoutes } from './exports/export-routes.js';
import { gymRoutes } from './gyms/gym-routes.js';
import { healthRoutes } from './health/health-routes.js';
import type { Route } from './http/route.js';
import { importRoutes } from './imports/import-routes.js';
import { reportRoutes } from './reports/report-routes.js';
import { sessionRoutes } from './sessions/session-routes.js';
import { slotRoutes } from './slots/slot-routes.js';
import { staffRoutes } from './staff/staff-routes.js';
import { studentRoutes } from './students/student-routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...checkInRoutes,
  ...gymRoutes,
  ...authRoutes,
  ...beltRoutes,
  ...studentRoutes,
  ...awardRoutes,
  ...slotRoutes,
  ...cancellationRoutes,
  ...sessionRoutes,
  ...reportRoutes,
  ...staffRoutes,
  ...deviceRoutes,
  ...importRoutes,
  ...exportRoutes,
];
