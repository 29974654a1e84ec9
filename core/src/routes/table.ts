import { ACCOUNT_ROUTES } from './accounts';
import { BATCH_ROUTES } from './batches';
import { BLOCK_ROUTES } from './blocks';
import { CERTIFICATION_ROUTES } from './certifications';
import { DOCUMENT_ROUTES } from './documents';
import { EARNINGS_ROUTES } from './earnings';
import { ME_ROUTES } from './me';
import { NOTIFICATION_ROUTES } from './notifications';
import { PLACE_ROUTES } from './places';
import { PRIVACY_ROUTES } from './privacy';
import { REQUEST_ROUTES } from './requests';
import { SERVICE_ROUTES } from './service';
import { STAFF_ROUTES } from './staff';
import { TIMETABLE_ROUTES } from './timetable';

/** Every route of the API, by name. */
export const API = {
  ...ACCOUNT_ROUTES,
  ...BATCH_ROUTES,
  ...BLOCK_ROUTES,
  ...CERTIFICATION_ROUTES,
  ...DOCUMENT_ROUTES,
  ...EARNINGS_ROUTES,
  ...ME_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...PLACE_ROUTES,
  ...PRIVACY_ROUTES,
  ...REQUEST_ROUTES,
  ...SERVICE_ROUTES,
  ...STAFF_ROUTES,
  ...TIMETABLE_ROUTES,
};
