import type { RequestDetail } from '@releve/core';
import { t } from 'i18next';
import { useState } from 'react';
import { reportRequest } from '@/api/staff';
import { Dialog } from '@/components/Dialog';
import { ReasonDialog } from '@/components/form/ReasonDialog';

/** Each party reports the other, and anyone else the class. */
export function reportLabel({ mine, myCover, requester, substitute }: RequestDetail) {
  const person = mine ? substitute : myCover && requester;
  return person ? t('report.person', { name: person.firstName }) : t('report.request');
}

interface Props {
  request: RequestDetail;
  visible: boolean;
  onClose: () => void;
}

export function ReportDialog({ request, visible, onClose }: Props) {
  const [isSent, setSent] = useState(false);
  return (
    <>
      <ReasonDialog
        visible={visible}
        title={reportLabel(request)}
        message={t('report.message')}
        confirmLabel={t('report.send')}
        send={(reason) => reportRequest(request, reason).then(() => setSent(true))}
        onClose={onClose}
      />
      <Dialog
        visible={isSent}
        title={t('report.sent')}
        message={t('report.thanks')}
        cancelLabel={t('common.close')}
        onDismiss={() => setSent(false)}
      />
    </>
  );
}
