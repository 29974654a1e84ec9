import {
  dayText,
  DISCIPLINE_NAMES,
  type Certification,
  type MemberDetail,
  type StaffAction,
} from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useMe } from '@/api/me';
import { memberQuery } from '@/api/staff';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { StackProps } from '@/navigation/routes';
import { useLocale } from '@/stores/language';
import { space, usePalette } from '@/theme';
import { DocumentView, useDocument } from '@/uploads/DocumentView';
import { fullName } from '@/utils/fullName';
import { receivedText } from '@/utils/timeText';
import { ActionButton } from './ActionButton';
import { Columns, DeskScreen, Section, Totals } from './DeskScreen';
import { MemberIdentity } from './MemberIdentity';

const TONES = { pending: 'warning', approved: 'success', rejected: 'danger' } as const;

const Document = ({ certification }: { certification: Certification }) => (
  <DocumentView {...useDocument(certification)} />
);

function HeldCertification({ certification, mayAct }: { certification: Certification; mayAct: boolean }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isShown, setShown] = useState(false);
  const { id, discipline, status, issuer, number, expiresOn, rejectReason } = certification;
  const name = DISCIPLINE_NAMES[locale][discipline];
  return (
    <Card edge={usePalette().disciplines[discipline]}>
      <View style={styles.row}>
        <Text variant="subheading">{name}</Text>
        <Pill tone={TONES[status]} label={t(`certifications.status.${status}`)} />
      </View>
      <Text selectable variant="small" ink="muted">
        {`${issuer} · ${number}\n${t('certifications.validUntil', { day: dayText(expiresOn, locale, 'withYear') })}`}
      </Text>
      {rejectReason !== null && (
        <Text variant="small">{t('certifications.reason', { reason: rejectReason })}</Text>
      )}
      <View style={styles.row}>
        <Button
          kind="text"
          icon="document"
          label={t('staff.member.document')}
          onPress={() => setShown(true)}
        />
        {mayAct && status === 'approved' && <ActionButton kind="revoke" id={id} name={name} />}
      </View>
      <Sheet visible={isShown} title={name} onDismiss={() => setShown(false)}>
        <Document certification={certification} />
      </Sheet>
    </Card>
  );
}

function PastAction({ kind, discipline, reason, reviewerEmail, createdAt }: StaffAction) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Card>
      <Text variant="subheading">
        {t(`staff.${kind}.done`)}
        {discipline && ` · ${DISCIPLINE_NAMES[locale][discipline]}`}
      </Text>
      <Text selectable variant="small">
        {reason}
      </Text>
      <Text variant="caption" ink="muted">
        {`${receivedText(createdAt, locale)} · ${reviewerEmail ?? t('staff.member.formerReviewer')}`}
      </Text>
    </Card>
  );
}

function MemberFile({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const mayAct = useMe().profile?.id !== member.id;
  return (
    <>
      <Card style={styles.summary}>
        <MemberIdentity member={member} />
        <Divider />
        <Totals
          items={(['postCount', 'coverCount', 'withdrawalCount'] as const).map((count) => ({
            label: t(`staff.member.${count}`),
            value: member[count],
          }))}
        />
      </Card>
      <Columns>
        <Section title={t('certifications.title')} ifEmpty={t('staff.member.noCertification')}>
          {member.certifications.map((certification) => (
            <HeldCertification key={certification.id} certification={certification} mayAct={mayAct} />
          ))}
        </Section>
        <Section title={t('staff.member.actions')} ifEmpty={t('staff.member.own')}>
          {mayAct && (
            <ActionButton
              kind={member.suspended ? 'restore' : 'suspend'}
              id={member.id}
              name={fullName(member)}
            />
          )}
          {member.actions.map((action) => (
            <PastAction key={action.id} {...action} />
          ))}
        </Section>
      </Columns>
    </>
  );
}

export function MemberScreen({ route }: StackProps<'Member'>) {
  const { t } = useTranslation();
  return (
    <DeskScreen title={t('staff.member.title')} query={useQuery(memberQuery(route.params.id))}>
      {(member) => <MemberFile key={member.id} member={member} />}
    </DeskScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
