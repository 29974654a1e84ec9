import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/api/me';
import { STATUS_TONES } from '@/certifications/status';
import { useVerification } from '@/certifications/useVerification';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { fullName } from '@/utils/fullName';

export function IdentityCard() {
  const { t } = useTranslation();
  const { profile, email } = useMe();
  const { status } = useVerification();
  return (
    <Card style={styles.card}>
      <Avatar name={profile?.firstName ?? email} photoUrl={profile?.photoUrl ?? null} size={56} />
      <View style={styles.words}>
        {profile && <Text variant="subheading">{fullName(profile)}</Text>}
        <Text variant="small" ink="muted">
          {email}
        </Text>
        {status && <Pill label={t(`certifications.verification.${status}`)} tone={STATUS_TONES[status]} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
});
