import { useTranslation } from 'react-i18next';
import { refusalCodeOf } from '@/api/failure';
import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { CheckFields } from '@/components/form/CheckFields';
import { MainButton } from '@/components/MainButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { TabProps } from '@/navigation/routes';
import { useOnline } from '@/stores/connection';
import { PostFields } from './PostFields';
import { RepeatOffer } from './RepeatOffer';
import { usePosting } from './usePosting';

export function PostScreen({ navigation, route }: TabProps<'Post'>) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const repeatId = route.params?.repeatId;
  const posting = usePosting(({ id, alertedCount }) => {
    navigation.navigate('MyRequests', {
      segment: 'open',
      postedId: id,
      alertedCount: alertedCount ?? undefined,
    });
  });
  const { form, error, firstVersionId } = posting;
  const { errors, isDirty, isSubmitted } = form.formState;
  const hasRefusedFields = isSubmitted && Object.keys(errors).length > 0;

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
      key={posting.round}
      title={t('post.title')}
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
      {repeatId !== undefined && (
        <RepeatOffer
          key={repeatId}
          requestId={repeatId}
          isFormInUse={isDirty}
          onSettled={(values) => {
            navigation.setParams({ repeatId: undefined });
            if (values) posting.startWith(values);
          }}
        />
      )}
      <PostFields control={form.control} />
      {firstVersionId !== null && (
        <Dialog
          visible
          title={t('post.firstPosted')}
          message={t('post.firstPostedDetail')}
          confirm={{
            label: t('post.seeFirst'),
            onPress: () => {
              posting.dismissFirstVersion();
              navigation.navigate('Request', { id: firstVersionId });
            },
          }}
          cancelLabel={t('common.close')}
          onDismiss={posting.dismissFirstVersion}
        />
      )}
    </ScrollScreen>
  );
}
