import { dayText, DISCIPLINE_NAMES, payText, type Locale, type Notification } from '@releve/core';
import { t } from 'i18next';
import { requestLine } from '@/utils/requestText';

export function notificationWording({ kind, request, certification }: Notification, locale: Locale) {
  if (kind !== 'certification_reviewed' && kind !== 'certification_expiring') {
    const parts = request ? [requestLine(request, locale)] : [];
    if (request && kind === 'new_nearby') parts.push(payText(request.payCents, locale));
    return { title: t(`notificationText.titles.${kind}`), body: parts.join(' · ') };
  }
  if (!certification) return { title: t(`notificationText.titles.${kind}`), body: '' };

  const discipline = DISCIPLINE_NAMES[locale][certification.discipline];
  if (kind === 'certification_expiring') {
    const day = dayText(certification.expiresOn, locale, 'withYear');
    return {
      title: t(`notificationText.titles.${kind}`),
      body: t('notificationText.expiring', { discipline, day }),
    };
  }
  return certification.status === 'approved'
    ? { title: t('notificationText.titles.approved'), body: t('notificationText.approved', { discipline }) }
    : {
        title: t('notificationText.titles.rejected'),
        body: [discipline, certification.rejectReason].join(' · '),
      };
}
