import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalCodeOf } from '@/api/failure';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { CheckFields } from '@/components/form/SubmitBar';
import { IconAction } from '@/components/IconAction';
import { MainButton } from '@/components/MainButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { TabProps } from '@/navigation/routes';
import { plannedLine, type ReadyPost } from '@/posting/plannedPosts';
import { PostFields } from '@/posting/PostFields';
import { formOfEntry } from '@/posting/postForm';
import { useOnline } from '@/stores/connection';
import { useLocale } from '@/stores/language';
import { requestLine } from '@/utils/requestText';
import { NextClasses } from './NextClasses';
import { RepeatOffer } from './RepeatOffer';
import { ReplaceDraftDialog } from './ReplaceDraftDialog';
import { Shortcuts } from './Shortcuts';
import { usePosting } from './usePosting';
import { useUsualClasses } from './useUsualClasses';

export function PostScreen({ navigation, route }: TabProps<'Post'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useOnline();
  const usualClasses = useUsualClasses();
  const isNewcomer = usualClasses.length === 0;
  const repeatId = route.params?.repeatId;
  // What filled the form, which then comes first on the screen.
  const [source, setSource] = useState<ReadyPost | 'earlierRequest'>();
  const posting = usePosting(({ id }, alsoPostedId) => {
    setSource(undefined);
    navigation.navigate('MyRequests', {
      segment: 'open',
      postedId: id,
      alsoPostedId,
    });
  });
  const { form, error, duplicate } = posting;
  const { errors, isDirty, isSubmitted } = form.formState;
  const hasRefusedFields = isSubmitted && Object.keys(errors).length > 0;

  const [offered, setOffered] = useState<ReadyPost>();
  function fillFrom(planned: ReadyPost) {
    setOffered(undefined);
    setSource(planned);
    posting.startWith({ ...formOfEntry(planned.entry, locale), day: planned.day });
  }

  function status() {
    if (posting.isSending) return null;
    if (hasRefusedFields) return <CheckFields />;
    const refusal = error && refusalCodeOf(error);
    if (refusal === 'rate_limited') return <Banner tone="danger" message={t('post.dailyLimit')} />;
    if (posting.mayBePosted && !refusal) return <Banner tone="warning" message={t('post.unconfirmed')} />;
    return isOnline && <FailureBanner error={error} />;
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
          {status()}
          <OfflineBanner message={t('post.offline')} />
          <MainButton
            label={t('post.submit')}
            busy={posting.isSending}
            disabled={!isOnline}
            onPress={posting.submit}
          />
        </>
      }
    >
      {repeatId !== undefined && posting.isRestored && (
        <RepeatOffer
          key={repeatId}
          requestId={repeatId}
          isFormInUse={isDirty}
          onSettled={(values) => {
            navigation.setParams({ repeatId: undefined });
            if (!values) return;
            setSource('earlierRequest');
            posting.startWith(values);
          }}
        />
      )}
      {!isNewcomer && <Shortcuts />}
      {source ? (
        <Banner
          tone="accent"
          icon="timetable"
          title={t('post.filled')}
          message={source === 'earlierRequest' ? t('post.fromEarlier') : plannedLine(source, locale)}
          action={{ label: t('post.pickAnother'), onPress: () => setSource(undefined) }}
        />
      ) : (
        <NextClasses entries={usualClasses} onPick={isDirty ? setOffered : fillFrom} />
      )}
      <PostFields control={form.control} />
      {offered && (
        <ReplaceDraftDialog onReplace={() => fillFrom(offered)} onKeep={() => setOffered(undefined)} />
      )}
      {duplicate && (
        <Dialog
          visible
          title={t('post.duplicate')}
          message={t('post.duplicateDetail', { line: requestLine(duplicate, locale) })}
          confirm={{ label: t('post.postAnyway'), tone: 'danger', onPress: posting.submitDuplicate }}
          cancelLabel={t('post.backToForm')}
          onDismiss={posting.dismissDuplicate}
        >
          <Button
            label={t('post.seePosted')}
            onPress={() => {
              posting.dismissDuplicate();
              navigation.navigate('Request', { id: duplicate.id });
            }}
          />
        </Dialog>
      )}
    </ScrollScreen>
  );
}
