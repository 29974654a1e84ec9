import { useNavigation } from '@react-navigation/native';
import { REQUEST_SEGMENTS, type RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { myRequestsQuery } from '@/api/requests';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import type { TabProps } from '@/navigation/routes';
import { OtherParty } from '@/requests/OtherParty';
import { RequestCard } from '@/requests/RequestCard';
import { SeenCount } from '@/requests/SeenCount';
import { StatusPill } from '@/requests/StatusPill';
import { CancelAction, UndoDialogHost } from '@/requests/UndoActions';
import { space } from '@/theme';
import { Absences } from './Absences';
import { PostedBanner } from './PostedBanner';
import { useOwnRequests } from './useOwnRequests';

function RequestRow({ item: request }: { item: RequestDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps<'MyRequests'>['navigation']>();
  return (
    <RequestCard card={request} status={<StatusPill request={request} />}>
      {request.substitute && <OtherParty request={request} />}
      <SeenCount request={request} />
      <View style={styles.actions}>
        <CancelAction request={request} />
        <Button
          kind="text"
          label={t('myRequests.postAgain')}
          onPress={() => navigation.navigate('Post', { repeatId: request.id })}
        />
      </View>
    </RequestCard>
  );
}

export function MyRequestsScreen({ navigation, route }: TabProps<'MyRequests'>) {
  const { t } = useTranslation();
  const { segment = 'open', postedId, alsoPostedId, postedCount } = route.params ?? {};
  const query = useOwnRequests(myRequestsQuery(segment));
  const forgetPost = () => navigation.setParams({ postedId: undefined, alsoPostedId: undefined });

  return (
    <Screen title={t('myRequests.requestsTitle')}>
      <UndoDialogHost>
        <PagedList
          // After a post the list opens at its top, where the confirmation is.
          key={postedId}
          query={query}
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
              {(segment === 'open' || segment === 'covered') && <Absences />}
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
