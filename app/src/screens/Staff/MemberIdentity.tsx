import type { Day, Member } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/api/me';
import { STATUS_TONES } from '@/certifications/status';
import { Avatar } from '@/components/Avatar';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { fullName } from '@/utils/fullName';

function statusOf({ suspended, certifiedUntil, verificationStatus }: Member, today: Day) {
  if (suspended) return 'suspended';
  return certifiedUntil && certifiedUntil < today ? 'expired' : verificationStatus;
}

export function MemberIdentity({ member }: { member: Member & { photoUrl?: string | null } }) {
  const { t } = useTranslation();
  const status = statusOf(member, useToday());
  return (
    <View style={styles.row}>
      <Avatar name={member.firstName} photoUrl={member.photoUrl ?? null} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="subheading" style={styles.name}>
            {fullName(member)}
          </Text>
          <Pill tone={STATUS_TONES[status]} label={t(`staff.members.statuses.${status}`)} />
        </View>
        <Text variant="small" ink="muted">
          {member.email}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
});
