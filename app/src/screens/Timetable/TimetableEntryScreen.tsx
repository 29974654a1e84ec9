import type { TimetableEntry } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEntry, timetableQuery } from '@/api/timetable';
import { DeletionDialog } from '@/components/DeletionDialog';
import { LoadingOrFailure } from '@/components/Failure';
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
  const [isDeleted, setDeleted] = useState(false);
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
      <FormExit submission={{ ...submission, isSaved: submission.isSaved || isDeleted }} />
      {edited && isAsking && (
        <DeletionDialog
          title={t('timetable.removeTitle')}
          message={t('timetable.removeDetail')}
          confirmLabel={t('timetable.removeConfirm')}
          send={() => deleteEntry(edited.id).then(() => setDeleted(true))}
          onClose={() => setAsking(false)}
        />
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
