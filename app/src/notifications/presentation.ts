import {
  applyByKind,
  dayText,
  DISCIPLINE_NAMES,
  disciplinesText,
  notificationSchema,
  payText,
  reviewedDisciplines,
  type ByKind,
  type Locale,
  type ReceivedNotification,
  type RequestSummary,
} from '@releve/core';
import { t } from 'i18next';
import type { IconName } from '@/components/icons';
import type { ShownStatus } from '@/requests/shownStatus';
import type { Tone } from '@/theme';
import { requestLine } from '@/utils/requestText';

type Routes = ReactNavigation.RootParamList;
type Link = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes];

interface Presentation {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Under a banner's title. The list shows it only if there is no class to lead with. */
  body: string;
  /** What the list adds under the class. */
  note?: string;
  /** Where the title says that the class stands, if not open. The list marks a class that stands otherwise. */
  implies?: ShownStatus;
  link: Link;
}

const naming = (request: RequestSummary, locale: Locale): Pick<Presentation, 'body' | 'link'> => ({
  body: requestLine(request, locale),
  link: { name: 'Request', params: { id: request.id } },
});

const PRESENTATIONS: ByKind<Locale, Presentation> = {
  new_nearby: ({ request, batchId, classCount }, locale) => ({
    ...naming(request, locale),
    icon: 'address',
    tone: 'accent',
    title: t('notificationText.titles.new_nearby'),
    body: `${requestLine(request, locale)} · ${payText(request.payCents, locale)}`,
    ...(batchId !== null &&
      classCount > 1 && {
        title: t('batch.alertTitle', { count: classCount }),
        body: t('batch.alertBody', { line: requestLine(request, locale) }),
        link: { name: 'Batch', params: { id: batchId } },
      }),
  }),
  cover_reminder: ({ request }, locale) => ({
    ...naming(request, locale),
    icon: 'clock',
    tone: 'success',
    title: t('notificationText.titles.cover_reminder'),
    implies: 'myCover',
  }),
  covered: ({ request }, locale) => ({
    ...naming(request, locale),
    icon: 'confirmed',
    tone: 'success',
    title: t('notificationText.titles.covered'),
    implies: 'covered',
  }),
  cancelled: ({ request }, locale) => ({
    ...naming(request, locale),
    icon: 'cancelled',
    tone: 'danger',
    title: t('notificationText.titles.cancelled'),
    implies: 'cancelled',
  }),
  withdrawn: ({ request }, locale) => ({
    ...naming(request, locale),
    icon: 'warning',
    tone: 'warning',
    title: t('notificationText.titles.withdrawn'),
  }),
  changed({ request, reopened, former }, locale) {
    const change = request.payCents > former.payCents ? 'pay' : 'details';
    return {
      ...naming(request, locale),
      icon: 'edit',
      tone: reopened ? 'warning' : 'accent',
      title: t(`notificationText.titles.changed.${reopened ? 'terms' : change}`),
      implies: reopened ? 'open' : 'myCover',
      body: `${requestLine(request, locale)} · ${payText(request.payCents, locale)}`,
    };
  },
  release_asked: ({ request }, locale) => ({
    ...naming(request, locale),
    icon: 'warning',
    tone: 'warning',
    title: t('notificationText.titles.release_asked'),
    implies: 'covered',
  }),
  released: ({ request }, locale) => ({
    ...naming(request, locale),
    icon: 'confirmed',
    tone: 'success',
    title: t('notificationText.titles.released'),
  }),
  unassigned: ({ request }, locale) => ({
    ...naming(request, locale),
    icon: 'cancelled',
    tone: 'danger',
    title: t('notificationText.titles.unassigned'),
  }),
  removed: ({ request, reason }, locale) => ({
    ...naming(request, locale),
    icon: 'blocked',
    tone: 'danger',
    title: t('notificationText.titles.removed'),
    note: reason,
    implies: 'cancelled',
    body: `${DISCIPLINE_NAMES[locale][request.discipline]} · ${reason}`,
  }),
  suspended: ({ reason }) => ({
    icon: 'blocked',
    tone: 'danger',
    title: t('notificationText.titles.suspended'),
    body: reason,
    link: { name: 'Notifications' },
  }),
  restored: ({ reason }) => ({
    icon: 'confirmed',
    tone: 'success',
    title: t('notificationText.titles.restored'),
    body: reason,
    link: { name: 'Notifications' },
  }),
  certification_revoked: ({ certification }, locale) => ({
    icon: 'certificate',
    tone: 'danger',
    title: t('notificationText.titles.revoked'),
    body: [DISCIPLINE_NAMES[locale][certification.discipline], certification.rejectReason].join(' · '),
    link: { name: 'Certifications' },
  }),
  still_open: ({ request }, locale) => ({
    ...naming(request, locale),
    icon: 'clock',
    tone: 'warning',
    title: t('notificationText.titles.still_open'),
    body: `${requestLine(request, locale)}. ${t('notificationText.stillOpen')}`,
  }),
  certification_reviewed(notification, locale) {
    const disciplines = reviewedDisciplines(notification);
    const approved = disciplinesText(disciplines.approved, locale);
    const rejected = disciplinesText(disciplines.rejected, locale);
    const outcome = !rejected ? 'approved' : approved ? 'partlyApproved' : 'rejected';
    const reason = notification.certification.rejectReason;
    return {
      icon: 'certificate',
      tone: 'accent',
      title: t(`notificationText.titles.${outcome}`),
      body: t(`notificationText.${outcome}`, { approved, rejected, reason }),
      link: { name: 'Certifications' },
    };
  },
  certification_expiring: ({ certification }, locale) => ({
    icon: 'certificate',
    tone: 'warning',
    title: t('notificationText.titles.certification_expiring'),
    body: t('notificationText.expiring', {
      discipline: DISCIPLINE_NAMES[locale][certification.discipline],
      day: dayText(certification.expiresOn, locale, 'withYear'),
    }),
    link: { name: 'Certifications' },
  }),
};

/** How a notification looks, reads and opens. One that only a newer server knows is a plain line. */
export function presentationOf(notification: ReceivedNotification, locale: Locale): Presentation {
  const known = notificationSchema.safeParse(notification).data;
  if (known) return applyByKind(PRESENTATIONS, known, locale);
  return {
    icon: 'bell',
    tone: 'neutral',
    title: t('notificationText.titles.unknown'),
    body: t('notificationText.unknown'),
    link: { name: 'Notifications' },
    ...(notification.request && naming(notification.request, locale)),
  };
}
