import { accountRoutes, signInRoutes } from '../accounts/routes';
import { alertRoutes } from '../alerts/routes';
import { certificationRoutes } from '../certifications/routes';
import { fileRoutes } from '../files/routes';
import { geoRoutes } from '../geo/routes';
import { profileRoutes } from '../profiles/routes';
import { requestRoutes } from '../requests/routes';
import { healthRoutes } from './health';
import type { Routes } from './routes';

/** Every subject's routes. Each is a scope of its own, so what it registers reaches no other. */
export const SUBJECTS: Routes[] = [
  healthRoutes,
  signInRoutes,
  accountRoutes,
  profileRoutes,
  certificationRoutes,
  fileRoutes,
  geoRoutes,
  requestRoutes,
  alertRoutes,
];
