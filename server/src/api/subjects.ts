import { accountRoutes, signInRoutes } from '../accounts/routes';
import { blockRoutes } from '../blocks/routes';
import { certificationRoutes } from '../certifications/routes';
import { earningsRoutes } from '../earnings/routes';
import { fileRoutes } from '../files/routes';
import { geoRoutes } from '../geo/routes';
import type { Routes } from '../http/routes';
import { meRoutes } from '../me/routes';
import { notificationRoutes } from '../notifications/routes';
import { privacyRoutes } from '../privacy/routes';
import { requestRoutes } from '../requests/routes';
import { staffRoutes } from '../staff/routes';
import { timetableRoutes } from '../timetable/routes';
import { healthRoutes } from './health';

/** Every subject's routes. Each is a scope of its own, so what it registers reaches no other. */
export const SUBJECTS: Routes[] = [
  healthRoutes,
  signInRoutes,
  accountRoutes,
  privacyRoutes,
  meRoutes,
  certificationRoutes,
  staffRoutes,
  fileRoutes,
  geoRoutes,
  requestRoutes,
  blockRoutes,
  earningsRoutes,
  timetableRoutes,
  notificationRoutes,
];
