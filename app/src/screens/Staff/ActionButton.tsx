import type { StaffAction } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { actAsStaff } from '@/api/staff';
import { Button } from '@/components/Button';
import { ReasonDialog } from '@/components/form/ReasonDialog';

interface Props {
  kind: StaffAction['kind'];
  /** Of the certification, member or request. */
  id: string;
  /** What the question calls it. */
  name?: string;
}

export function ActionButton({ kind, id, name }: Props) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  // If a colleague suspends the member meanwhile, the open question must not turn into its opposite.
  const [asked, setAsked] = useState(kind);
  const toneOf = (one: typeof kind) => (one === 'restore' ? 'accent' : 'danger');
  return (
    <>
      <Button
        tone={toneOf(kind)}
        label={t(`staff.${kind}.action`)}
        onPress={() => {
          setAsked(kind);
          setAsking(true);
        }}
      />
      <ReasonDialog
        visible={isAsking}
        tone={toneOf(asked)}
        title={t(`staff.${asked}.title`, { name })}
        message={t(`staff.${asked}.message`)}
        confirmLabel={t(`staff.${asked}.confirm`)}
        send={(reason) => actAsStaff(asked, id, reason)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
