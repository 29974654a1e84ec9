import type { TimetableEntry } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEntry, timetableQuery } from '@/api/timetable';
import { Dialog } from '@/components/Dialog';
import { LoadingOrFailure } from '@/components/Failure';
import { FailureBanner } from '@/components/FailureBanner';
import { FormExit } from '@/components/form/FormExit';
import { SubmitBar } from '@/components/form/SubmitBar';
import { IconAction } from '@/components/IconAction';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { EntryFields } from './EntryFields';
import { useEntryForm } from './useEntryForm';

function EntryForm({ timetable, id }: { timetable: TimetableEntry[]; id: string | undefined }) {
  const { t } = useTranslation();
  const [edited] = useState(timetable.find((entry) => entry.id === id));
  const { form, submission } = useEntryForm(timetable, edited);
  const [isAsking, setAsking] = useState(false);
  const removal = useMutation({ mutationFn: deleteEntry, onSuccess: () => setAsking(false) });
  return (
    <ScrollScreen
      title={t('timetable.entry')}
      actions={
        edited && (
          <IconAction
            icon="trash"
            ink="danger"
            label={t('timetable.remove')}
            onPress={() => setAsking(true)}
          />
        )
      }
      footer={<SubmitBar label={t('common.save')} submission={submission} />}
    >
      <EntryFields form={form} timetable={timetable} />
      <FormExit submission={{ ...submission, isSaved: submission.isSaved || removal.isSuccess }} />
      {edited && isAsking && (
        <Dialog
          visible
          title={t('timetable.removeTitle')}
          message={t('timetable.removeDetail')}
          confirm={{
            label: t('timetable.removeConfirm'),
            tone: 'danger',
            busy: removal.isPending,
            onPress: () => removal.mutate(edited.id),
          }}
          onDismiss={() => {
            setAsking(false);
            removal.reset();
          }}
        >
          <FailureBanner error={removal.error} />
        </Dialog>
      )}
    </ScrollScreen>
  );
}

export function TimetableEntryScreen({ route }: StackProps<'TimetableEntry'>) {
  const { t } = useTranslation();
  const query = useQuery(timetableQuery);
  const timetable = query.data;
  const id = route.params?.id;
  if (timetable) return <EntryForm key={id} timetable={timetable} id={id} />;
  return (
    <ScrollScreen title={t('timetable.entry')}>
      <LoadingOrFailure query={query} />
    </ScrollScreen>
  );
}
