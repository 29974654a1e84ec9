import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { markAllNotificationsRead, notificationsQuery } from '@/api/notifications';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { FailureBanner } from '@/components/FailureBanner';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { BannersDeniedHint } from '@/notifications/BannersDeniedHint';
import { NotificationCard } from './NotificationCard';

/** Only a tap marks a notification as read, so an alert that nobody looked at is still mailed. */
export function NotificationsScreen() {
  const { t } = useTranslation();
  const { profile, unreadCount } = useMe();
  const query = useInfiniteQuery({ ...notificationsQuery, enabled: profile !== null });
  const reading = useMutation({ mutationFn: markAllNotificationsRead });
  const empty = (
    <EmptyView icon="bell" title={t('notifications.empty')} message={t('notifications.emptyHint')} />
  );
  if (!profile) return <Screen title={t('notifications.title')}>{empty}</Screen>;

  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        query={query}
        Row={NotificationCard}
        header={
          <>
            <BannersDeniedHint />
            <FailureBanner error={reading.error} />
            {unreadCount > 0 && (
              <Button
                kind="text"
                icon="check"
                label={t('notifications.readAll')}
                busy={reading.isPending}
                onPress={() => reading.mutate()}
              />
            )}
          </>
        }
        empty={empty}
      />
    </Screen>
  );
}
