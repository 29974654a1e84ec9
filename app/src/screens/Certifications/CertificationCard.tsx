import { useNavigation } from '@react-navigation/native';
import { dayText, DISCIPLINE_NAMES, type Certification } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/api/me';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { space, usePalette } from '@/theme';

const TONES = { pending: 'warning', approved: 'success', rejected: 'danger', expired: 'neutral' } as const;

interface Props {
  certification: Certification;
  /** Another has taken its place, so there is nothing left to do about this one. */
  isReplaced: boolean;
}

export function CertificationCard({ certification, isReplaced }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, discipline, issuer, number, expiresOn, status, rejectReason } = certification;
  const hasExpired = expiresOn < useToday();
  const shownStatus = status === 'approved' && hasExpired ? 'expired' : status;
  const day = dayText(expiresOn, locale, 'withYear');

  return (
    <Card testID="certification" edge={usePalette().disciplines[discipline]}>
      <View style={styles.heading}>
        <Text variant="subheading">{DISCIPLINE_NAMES[locale][discipline]}</Text>
        <Pill label={t(`certifications.status.${shownStatus}`)} tone={TONES[shownStatus]} />
      </View>
      <View>
        <Text variant="small">{issuer}</Text>
        <Text variant="small">{t('certifications.number', { number })}</Text>
        <Text variant="small" ink="muted">
          {t(hasExpired ? 'certifications.expiredOn' : 'certifications.validUntil', { day })}
        </Text>
      </View>
      {rejectReason !== null && (
        <Text variant="small" ink="danger">
          {t('certifications.reason', { reason: rejectReason })}
        </Text>
      )}
      {status !== 'pending' && !isReplaced && (
        <Button
          label={t(status === 'rejected' ? 'certifications.sendAgain' : 'certifications.renew')}
          onPress={() => navigation.navigate('CertificationNew', { replacedId: id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});
