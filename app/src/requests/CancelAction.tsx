import { hasStarted, type RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/stores/clock';
import { UndoButton } from './UndoButton';

export function CancelAction({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const { mine, status, substitute } = request;
  if (!mine || status === 'cancelled' || status === 'expired' || hasStarted(request, now)) return null;
  const consequence = substitute
    ? t('request.cancel.covered', { name: substitute.firstName })
    : t('request.cancel.open');
  return <UndoButton request={request} action="cancel" consequence={consequence} />;
}
