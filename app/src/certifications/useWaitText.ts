import { epochMs, MINUTE_MS } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { usualWaitQuery } from '@/api/certifications';
import { useNow } from '@/stores/clock';

export function roughDuration(t: TFunction, minutes: number) {
  const hours = Math.round(minutes / 60);
  if (minutes < 60) return t('certifications.wait.minutes', { number: Math.max(1, Math.floor(minutes)) });
  if (hours < 48) return t('certifications.wait.hours', { number: hours });
  return t('certifications.wait.days', { number: Math.round(hours / 24) });
}

/** "Sent 3 hours ago". */
export function useAgeText(sentAt: string) {
  const { t } = useTranslation();
  const minutes = (useNow().getTime() - epochMs(sentAt)) / MINUTE_MS;
  return minutes < 1
    ? t('certifications.wait.justSent')
    : t('certifications.wait.sent', { time: roughDuration(t, minutes) });
}

/** Since when a document has waited and, if the server can tell, how long reviews take. */
export function useWaitText(sentAt: string) {
  const { t } = useTranslation();
  const age = useAgeText(sentAt);
  const usualMinutes = useQuery(usualWaitQuery).data?.usualMinutes ?? null;
  if (usualMinutes === null) return `${age}.`;
  return `${age}. ${t('certifications.wait.usual', { time: roughDuration(t, usualMinutes) })}`;
}
