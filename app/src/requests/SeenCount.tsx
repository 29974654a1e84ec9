import type { RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { IconNote } from '@/components/IconNote';

/** Tells the author of an open class how many of those who could cover it have opened it. */
export function SeenCount({ request: { status, seenCount } }: { request: RequestDetail }) {
  const { t } = useTranslation();
  if (status !== 'open' || seenCount === null) return null;
  const text = seenCount > 0 ? t('myRequests.seen', { count: seenCount }) : t('myRequests.notSeen');
  return <IconNote icon="show" ink="muted" text={text} />;
}
