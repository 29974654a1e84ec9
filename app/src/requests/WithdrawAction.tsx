import { canWithdraw, hasStarted, type RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { useNow } from '@/stores/clock';
import { shownStatusOf } from './shownStatus';
import { UndoButton } from './UndoButton';

export function WithdrawAction({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  if (shownStatusOf(request, now) !== 'myCover' || hasStarted(request, now)) return null;
  return canWithdraw(request, now) ? (
    <UndoButton request={request} action="withdraw" consequence={t('request.withdraw.message')} />
  ) : (
    <Text variant="small" ink="muted">
      {t('request.withdraw.tooLate', { name: request.requester?.firstName })}
    </Text>
  );
}
