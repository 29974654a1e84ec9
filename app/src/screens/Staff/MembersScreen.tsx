import { useNavigation } from '@react-navigation/native';
import { LIMITS, type Member } from '@releve/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { membersQuery } from '@/api/staff';
import { Card } from '@/components/Card';
import { EmptyView } from '@/components/EmptyView';
import { TextBox } from '@/components/form/TextBox';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useDeskWidth } from '@/components/useDeskWidth';
import { MemberIdentity } from './MemberIdentity';

const PAUSE_MS = 250;

function MemberCard({ item }: { item: Member }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Member', { id: item.id })}>
      <MemberIdentity member={item} />
    </Card>
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [searched] = useDebounce(typed.replace(/\s+/g, ' ').trim(), PAUSE_MS);
  const query = useInfiniteQuery({ ...membersQuery(searched), placeholderData: keepPreviousData });
  useDeskWidth();
  return (
    <Screen title={t('staff.members.title')}>
      <PagedList
        query={query}
        Row={MemberCard}
        header={
          <TextBox
            ref={null}
            invalid={false}
            label={t('staff.members.search')}
            placeholder={t('staff.members.search')}
            value={typed}
            onChangeText={setTyped}
            maxLength={LIMITS.addressLength}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        }
        empty={
          <EmptyView icon="members" title={t('staff.members.empty')} message={t('staff.members.emptyHint')} />
        }
      />
    </Screen>
  );
}
