import type { RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import { EmptyView } from '@/components/EmptyView';
import { LoadingOrFailure } from '@/components/Failure';
import { FormExit } from '@/components/form/FormExit';
import { SubmitBar } from '@/components/form/SubmitBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { PostFields } from '@/posting/PostFields';
import { canChange, isDetailed } from '@/requests/shownStatus';
import { TermChanges } from '@/requests/TermChanges';
import { useKnownRequest } from '@/requests/useKnownRequest';
import { useNow } from '@/stores/clock';
import { fullName } from '@/utils/fullName';
import { useEditing } from './useEditing';

function EditForm({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const isEditable = canChange(request, useNow());
  const { form, submission, reopening } = useEditing(request);
  const timeZone = form.getValues('address.place')?.timeZone ?? request.timeZone;
  const substitute = reopening?.about.seen.substitute;
  const name = substitute && fullName(substitute);

  const footer = isEditable ? (
    <SubmitBar label={t('edit.submit')} submission={submission} />
  ) : (
    <Banner tone="warning" message={t('edit.closed')} />
  );

  return (
    <ScrollScreen title={t('edit.title')} footer={footer}>
      {isEditable && request.substitute && (
        <Banner tone="accent" message={t('edit.covered', { name: request.substitute.firstName })} />
      )}
      <PostFields control={form.control} />
      {reopening && (
        <Dialog
          visible
          title={t('edit.reopening.title', { name })}
          message={t('edit.reopening.message', { name })}
          confirm={{
            label: t('edit.reopening.confirm'),
            tone: 'danger',
            onPress: () => reopening.answer(true),
          }}
          cancelLabel={t('edit.reopening.keep')}
          onDismiss={() => reopening.answer(false)}
        >
          <TermChanges
            before={reopening.about.seen}
            after={{ ...reopening.about.edit, id: request.id, timeZone }}
          />
        </Dialog>
      )}
      <FormExit submission={submission} />
    </ScrollScreen>
  );
}

export function RequestEditScreen({ route }: StackProps<'RequestEdit'>) {
  const { t } = useTranslation();
  const { request, query } = useKnownRequest(route.params.id);
  if (request?.mine && isDetailed(request)) return <EditForm key={request.id} request={request} />;

  function placeholder() {
    if (request && !request.mine) return <EmptyView icon="blocked" title={t('edit.notYours')} />;
    return <LoadingOrFailure query={query} />;
  }
  return <ScrollScreen title={t('edit.title')}>{placeholder()}</ScrollScreen>;
}
