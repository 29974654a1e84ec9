import { useNavigation } from '@react-navigation/native';
import { CERTIFICATION_STATUSES, disciplinesText, type Certification } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/api/me';
import { replaceableOf, type HeldDocument } from '@/certifications/documents';
import { expiryText, STATUS_TONES, statusOn } from '@/certifications/status';
import { useWaitText } from '@/certifications/useWaitText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconAction } from '@/components/IconAction';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';

function Wait({ since }: { since: string }) {
  return (
    <Text variant="small" ink="muted">
      {useWaitText(since)}
    </Text>
  );
}

/** A document's disciplines that share a status. */
function StatusGroup({ certifications }: { certifications: Certification[] }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [first] = certifications;
  if (!first) return null;
  const status = statusOn(today, first);
  const disciplines = certifications.map(({ discipline }) => discipline);
  const reasons = new Set(certifications.flatMap(({ rejectReason }) => rejectReason ?? []));
  return (
    <>
      <View style={styles.heading}>
        <Text variant="subheading" style={styles.disciplines}>
          {disciplinesText(disciplines, locale)}
        </Text>
        <Pill label={t(`certifications.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      {status === 'pending' && <Wait since={first.createdAt} />}
      {[...reasons].map((reason) => (
        <Text key={reason} variant="small" ink="danger">
          {t('certifications.reason', { reason })}
        </Text>
      ))}
    </>
  );
}

interface Props {
  document: HeldDocument;
  onReplace: () => void;
  onDelete: () => void;
}

export function DocumentCard({ document, onReplace, onDelete }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, issuer, number, expiresOn, certifications, current } = document;
  const today = useToday();
  const hasExpired = expiresOn < today;
  const [replaceable] = replaceableOf(document);
  const needsRenewal = hasExpired && replaceable?.status === 'approved';
  const approved = current.find(({ status }) => status === 'approved');
  const openFormFrom = (replaced: Certification) => () =>
    navigation.navigate('CertificationNew', { replacedId: replaced.id });

  return (
    <Card testID="certification">
      {CERTIFICATION_STATUSES.map((status) => (
        <StatusGroup
          key={status}
          certifications={certifications.filter((certification) => certification.status === status)}
        />
      ))}
      <View style={styles.details}>
        <View style={styles.facts}>
          <Text variant="small">{issuer}</Text>
          <Text variant="small">{t('certifications.number', { number })}</Text>
          <Text variant="small" ink="muted">
            {expiryText(expiresOn, today, locale)}
          </Text>
        </View>
        <IconAction
          icon="show"
          label={t('certifications.see')}
          onPress={() => navigation.navigate('Document', { id })}
        />
        <IconAction icon="trash" ink="danger" label={t('certifications.delete.action')} onPress={onDelete} />
      </View>
      {replaceable && !needsRenewal && (
        <Button
          label={t('certifications.replace.action')}
          // A new file alone would keep the date that has passed.
          onPress={hasExpired ? openFormFrom(replaceable) : onReplace}
        />
      )}
      {approved && <Button label={t('certifications.renew')} onPress={openFormFrom(approved)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  disciplines: { flexShrink: 1 },
  details: { flexDirection: 'row', alignItems: 'center' },
  facts: { flex: 1 },
});
