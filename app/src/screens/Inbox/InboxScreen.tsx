import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { markEveryNoticeRead, noticesQuery } from '../../api/notices';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMe } from '../../stores/session';
import { BannersDeniedHint } from './BannersDeniedHint';
import { NoticeCard } from './NoticeCard';

/** Being on show does not make a notice read: an unread alert is what gets mailed to someone who is away. */
export function InboxScreen() {
  const { t } = useTranslation();
  const { profile, unreadCount } = useMe();
  const query = useInfiniteQuery({ ...noticesQuery, enabled: profile !== null });
  const reading = useMutation({ mutationFn: markEveryNoticeRead });
  const empty = <Blank icon="bell" title={t('inbox.empty')} message={t('inbox.emptyHint')} />;
  if (!profile) return <Screen title={t('inbox.title')}>{empty}</Screen>;

  return (
    <Screen title={t('inbox.title')}>
      <PagedList
        query={query}
        Row={NoticeCard}
        header={
          <>
            <BannersDeniedHint />
            <FailureBanner error={reading.error} />
            {unreadCount > 0 && (
              <Button
                icon="check"
                label={t('inbox.readAll')}
                busy={reading.isPending}
                onPress={() => reading.mutate(unreadCount)}
              />
            )}
          </>
        }
        empty={empty}
      />
    </Screen>
  );
}
