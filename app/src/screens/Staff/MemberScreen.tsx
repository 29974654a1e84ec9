import { DISCIPLINE_NAMES, type Certification, type MemberDetail, type StaffAction } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useMe, useToday } from '@/api/me';
import { memberQuery } from '@/api/staff';
import { documentsOf, type HeldDocument } from '@/certifications/documents';
import { expiryText, STATUS_TONES, statusOn } from '@/certifications/status';
import { Card } from '@/components/Card';
import { LinkRow, RowGroup } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { StackProps } from '@/navigation/routes';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';
import { StoredDocument } from '@/uploads/DocumentView';
import { fullName } from '@/utils/fullName';
import { momentText } from '@/utils/timeText';
import { ActionButton } from './ActionButton';
import { Columns, DeskScreen, Section, Totals } from './DeskScreen';
import { MemberIdentity } from './MemberIdentity';

function HeldDiscipline({ certification, mayAct }: { certification: Certification; mayAct: boolean }) {
  const { t } = useTranslation();
  const { id, discipline, rejectReason } = certification;
  const status = statusOn(useToday(), certification);
  const name = DISCIPLINE_NAMES[useLocale()][discipline];
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="subheading">{name}</Text>
        <Text variant="small" ink={STATUS_TONES[status]}>
          {t(`certifications.status.${status}`)}
          {rejectReason !== null && ` · ${rejectReason}`}
        </Text>
      </View>
      {mayAct && certification.status === 'approved' && <ActionButton kind="revoke" id={id} name={name} />}
    </View>
  );
}

function DocumentRow({ document }: { document: HeldDocument }) {
  const { t } = useTranslation();
  const expiry = expiryText(document.expiresOn, useToday(), useLocale());
  const [isShown, setShown] = useState(false);
  return (
    <>
      <LinkRow
        icon="document"
        label={`${document.issuer} · ${document.number}`}
        detail={expiry}
        onPress={() => setShown(true)}
      />
      <Sheet visible={isShown} title={t('staff.member.document')} onDismiss={() => setShown(false)}>
        <StoredDocument file={document} />
      </Sheet>
    </>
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
        {`${momentText(createdAt, locale)} · ${reviewerEmail ?? t('staff.member.formerReviewer')}`}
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
        <Section title={t('certifications.title')} ifEmpty={t('staff.member.noCertification')}>
          {documentsOf(member.certifications).map((document) => (
            <RowGroup key={document.id}>
              <DocumentRow document={document} />
              {document.certifications.map((held) => (
                <HeldDiscipline key={held.id} certification={held} mayAct={mayAct} />
              ))}
            </RowGroup>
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
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
