import type { RequestDetail } from '@releve/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalCodeOf } from '@/api/failure';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { CheckFields } from '@/components/form/SubmitBar';
import { IconAction } from '@/components/IconAction';
import { LoadFailure } from '@/components/LoadFailure';
import { MainButton } from '@/components/MainButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Spinner } from '@/components/Spinner';
import type { TabProps } from '@/navigation/routes';
import { plannedLine, type ReadyPost } from '@/posting/plannedPosts';
import { PostFields } from '@/posting/PostFields';
import { BLANK_FORM, formOfEntry, formRepeating, type PostForm } from '@/posting/postForm';
import { useQuestion } from '@/posting/useQuestion';
import { isDetailed } from '@/requests/shownStatus';
import { useKnownRequest } from '@/requests/useKnownRequest';
import { useOnline } from '@/stores/connection';
import { useLocale } from '@/stores/language';
import { requestLine } from '@/utils/requestText';
import { NextClasses, useUsualClasses } from './NextClasses';
import { Shortcuts } from './Shortcuts';
import { usePosting } from './usePosting';

/** Values for the whole form: from one of the next classes if `planned` is there, otherwise from a request. */
interface Filling {
  values: PostForm;
  planned?: ReadyPost;
}

/** Finds the request that is to be posted again. */
function EarlierRequest({ id, onFound }: { id: string; onFound: (request: RequestDetail) => void }) {
  const { request, query } = useKnownRequest(id);
  const report = useEffectEvent(onFound);
  useEffect(() => {
    if (request && isDetailed(request)) report(request);
  }, [request]);
  return query.error ? (
    <LoadFailure error={query.error} hasData={false} onRetry={query.refetch} />
  ) : (
    <Spinner />
  );
}

export function PostScreen({ navigation, route }: TabProps<'Post'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useOnline();
  const usualClasses = useUsualClasses();
  const isNewcomer = usualClasses.length === 0;
  const repeatId = route.params?.repeatId;
  const [filled, setFilled] = useState<Filling>();
  const [replacing, askToReplace] = useQuestion<Filling>();
  const posting = usePosting(({ id }, alsoPostedId) => {
    setFilled(undefined);
    navigation.navigate('MyRequests', { segment: 'open', postedId: id, alsoPostedId });
  });
  const { form, submission, duplicate } = posting;
  const { isDirty, failure } = submission;

  async function fillWith(filling: Filling) {
    if (isDirty && !(await askToReplace(filling))) return;
    setFilled(filling);
    posting.startWith(filling.values);
  }

  function pickAnother() {
    setFilled(undefined);
    if (!isDirty) posting.startWith(BLANK_FORM);
  }

  function describe({ planned }: Filling) {
    if (isDirty) return t('post.changedSince');
    return planned ? plannedLine(planned, locale) : t('post.fromEarlier');
  }

  function status() {
    if (submission.isSaving) return null;
    if (submission.hasRefusedFields) return <CheckFields />;
    const refusal = failure && refusalCodeOf(failure);
    if (refusal === 'rate_limited') return <Banner tone="danger" message={t('post.dailyLimit')} />;
    if (posting.mayBePosted && !refusal) return <Banner tone="warning" message={t('post.unconfirmed')} />;
    return <FailureBanner error={failure} />;
  }

  return (
    <ScrollScreen
      // A fresh form opens at its top.
      key={posting.resetCount}
      title={t('post.title')}
      actions={
        isNewcomer && (
          <IconAction
            icon="timetable"
            label={t('timetable.title')}
            onPress={() => navigation.navigate('Timetable')}
          />
        )
      }
      footer={
        <>
          {isOnline && status()}
          <OfflineBanner message={t(posting.mayBePosted ? 'post.unconfirmedOffline' : 'post.offline')} />
          <MainButton
            label={t('post.submit')}
            busy={submission.isSaving}
            disabled={!isOnline}
            onPress={submission.submit}
          />
        </>
      }
    >
      {repeatId !== undefined && posting.isRestored && (
        <EarlierRequest
          id={repeatId}
          onFound={(request) => {
            navigation.setParams({ repeatId: undefined });
            void fillWith({ values: formRepeating(request, locale) });
          }}
        />
      )}
      {!isNewcomer && <Shortcuts />}
      {filled ? (
        <Banner
          tone="accent"
          icon="timetable"
          title={t('post.filled')}
          message={describe(filled)}
          action={{ label: t('post.pickAnother'), onPress: pickAnother }}
        />
      ) : (
        <NextClasses
          entries={usualClasses}
          onPick={(planned) =>
            void fillWith({ planned, values: { ...formOfEntry(planned.entry, locale), day: planned.day } })
          }
        />
      )}
      <PostFields control={form.control} />
      {replacing && (
        <Dialog
          visible
          title={t('post.replaceDraft')}
          message={t('post.replaceDraftDetail')}
          confirm={{ label: t('post.replace'), tone: 'danger', onPress: () => replacing.answer(true) }}
          cancelLabel={t('post.keepDraft')}
          onDismiss={() => replacing.answer(false)}
        />
      )}
      {duplicate && (
        <Dialog
          visible
          title={t('post.duplicate')}
          message={t('post.duplicateDetail', { line: requestLine(duplicate.about, locale) })}
          confirm={{ label: t('post.postAnyway'), tone: 'danger', onPress: () => duplicate.answer(true) }}
          cancelLabel={t('post.backToForm')}
          onDismiss={() => duplicate.answer(false)}
        >
          <Button
            label={t('post.seePosted')}
            onPress={() => {
              duplicate.answer(false);
              navigation.navigate('Request', { id: duplicate.about.id });
            }}
          />
        </Dialog>
      )}
    </ScrollScreen>
  );
}
