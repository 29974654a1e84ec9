import { phoneText, type RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { DisciplinePill } from '@/components/DisciplinePill';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { fullName } from '@/utils/fullName';
import { LinkButton } from './LinkButton';
import { mailUrl, phoneUrl } from './links';

export const hasOtherParty = ({ mine, substitute }: RequestDetail) => !mine || substitute !== null;

/** The substitute of one's own class, or else who posted it, with the contact that an assignment reveals. */
export function OtherParty({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  if (!hasOtherParty(request)) return null;
  const { contact } = request;
  const substitute = request.mine ? request.substitute : null;
  const person = substitute ?? request.requester;
  const name = substitute ? fullName(substitute) : person?.firstName;
  const isCancelled = request.status === 'cancelled';

  return (
    <View style={styles.party}>
      <View style={styles.person}>
        <Avatar name={name ?? '?'} photoUrl={person?.photoUrl ?? null} />
        <View style={styles.words}>
          <Text variant="caption" ink="muted">
            {t(
              !substitute
                ? 'request.postedBy'
                : isCancelled
                  ? 'request.toldOfCancellation'
                  : 'request.coveredBy',
            )}
          </Text>
          <Text variant="subheading">{name ?? t('request.formerMember')}</Text>
        </View>
      </View>
      {substitute && !isCancelled && substitute.certifiedDisciplines.length > 0 && (
        <View style={styles.wrapped}>
          <Text variant="small" ink="muted">
            {t('request.certifiedIn')}
          </Text>
          {substitute.certifiedDisciplines.map((discipline) => (
            <DisciplinePill key={discipline} discipline={discipline} />
          ))}
        </View>
      )}
      {contact && (
        <>
          <Text selectable variant="small" ink="muted">
            {contact.phone ? `${phoneText(contact.phone)}\n${contact.email}` : contact.email}
          </Text>
          <View style={styles.buttons}>
            {contact.phone && (
              <LinkButton icon="phone" label={t('request.call')} url={phoneUrl(contact.phone)} />
            )}
            <LinkButton icon="mail" label={t('request.email')} url={mailUrl(contact.email)} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  party: { gap: space.sm },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
