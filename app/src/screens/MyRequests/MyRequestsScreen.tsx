import { useNavigation } from '@react-navigation/native';
import { REQUEST_SEGMENTS, type RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { myRequestsQuery } from '@/api/requests';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import type { TabProps } from '@/navigation/routes';
import { canChange } from '@/requests/shownStatus';
import { CancelAction, UndoDialogHost } from '@/requests/UndoActions';
import { useClock } from '@/stores/clock';
import { Absences } from './Absences';
import { PostedBanner } from './PostedBanner';
import { OwnRequestCard } from './OwnRequestCard';
import { useDayTitle, useOwnRequests } from './useOwnRequests';

function RequestRow({ item: request }: { item: RequestDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps<'MyRequests'>['navigation']>();
  const isChangeable = useClock(({ now }) => canChange(request, now));
  return (
    <OwnRequestCard request={request}>
      {isChangeable ? (
        <Button
          kind="text"
          label={t('edit.action')}
          onPress={() => navigation.navigate('RequestEdit', { id: request.id })}
        />
      ) : (
        <Button
          kind="text"
          label={t('myRequests.postAgain')}
          onPress={() => navigation.navigate('Post', { repeatId: request.id })}
        />
      )}
      <CancelAction request={request} />
    </OwnRequestCard>
  );
}

export function MyRequestsScreen({ navigation, route }: TabProps<'MyRequests'>) {
  const { t } = useTranslation();
  const { segment = 'open', postedId, alsoPostedId, postedCount } = route.params ?? {};
  const dayTitleOf = useDayTitle();
  const query = useOwnRequests(myRequestsQuery(segment));
  const forgetPost = () => navigation.setParams({ postedId: undefined, alsoPostedId: undefined });

  return (
    <Screen title={t('myRequests.requestsTitle')}>
      <UndoDialogHost>
        <PagedList
          // After a post the list opens at its top, where the confirmation is.
          key={postedId}
          query={query}
          sectionTitleOf={dayTitleOf}
          Row={RequestRow}
          header={
            <>
              <Segments
                label={t('myRequests.requestsTitle')}
                options={REQUEST_SEGMENTS.map((value) => ({
                  value,
                  label: t(`myRequests.segments.${value}`),
                }))}
                value={segment}
                onChange={(chosen) => navigation.setParams({ segment: chosen })}
              />
              {postedId !== undefined && segment === 'open' && (
                <PostedBanner
                  postedId={postedId}
                  alsoPostedId={alsoPostedId}
                  postedCount={postedCount}
                  onDismiss={forgetPost}
                />
              )}
              {segment === 'open' && <Absences />}
            </>
          }
          empty={
            <EmptyView
              icon="requests"
              title={t(`myRequests.noRequests.${segment}`)}
              message={t('myRequests.noRequestsHint')}
            >
              <Button label={t('myRequests.post')} onPress={() => navigation.navigate('Post')} />
            </EmptyView>
          }
        />
      </UndoDialogHost>
    </Screen>
  );
}
