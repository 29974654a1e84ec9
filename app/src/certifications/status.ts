import { dayText, type Certification, type Day, type Locale } from '@releve/core';
import { t } from 'i18next';

/** For the status of a certification, or of whoever holds it. */
export const STATUS_TONES = {
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  verified: 'success',
  expired: 'warning',
  rejected: 'danger',
  suspended: 'danger',
} as const;

/** The server's `approved` outlasts the expiry date. */
export const statusOn = (today: Day, { status, expiresOn }: Certification) =>
  status === 'approved' && expiresOn < today ? 'expired' : status;

export const expiryText = (expiresOn: Day, today: Day, locale: Locale) =>
  t(expiresOn < today ? 'certifications.expiredOn' : 'certifications.validUntil', {
    day: dayText(expiresOn, locale, 'withYear'),
  });
