import { DISCIPLINE_NAMES, phoneText, type RequestDetail } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';
import { fullName } from '@/utils/fullName';
import { LinkButton, LinkIcon } from './LinkButton';
import { mailUrl, phoneUrl } from './links';

export const hasOtherParty = ({ mine, substitute }: RequestDetail) => !mine || substitute !== null;

/** The substitute of one's own class, or else who posted it. */
function Person({ request, photoSize }: { request: RequestDetail; photoSize?: number }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const substitute = request.mine ? request.substitute : null;
  const person = substitute ?? request.requester;
  const name = substitute ? fullName(substitute) : person?.firstName;
  const isCancelled = request.status === 'cancelled';
  const role = isCancelled ? 'request.toldOfCancellation' : 'request.coveredBy';
  const disciplines = substitute?.certifiedDisciplines.map((one) => DISCIPLINE_NAMES[locale][one]).join(', ');
  return (
    <View style={styles.person}>
      <Avatar name={name ?? '?'} photoUrl={person?.photoUrl ?? null} size={photoSize} />
      <View style={styles.words}>
        <Text variant="caption" ink="muted">
          {t(substitute ? role : 'request.postedBy')}
        </Text>
        <Text variant="label">{name ?? t('request.formerMember')}</Text>
        {Boolean(disciplines) && !isCancelled && (
          <Text variant="caption" ink="muted">
            {t('request.certifiedIn', { disciplines })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** For a card in a list. */
export function OtherPartyLine({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { contact } = request;
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Person request={request} photoSize={32} />
      </View>
      {contact?.phone && <LinkIcon icon="phone" label={t('request.call')} url={phoneUrl(contact.phone)} />}
      {contact && <LinkIcon icon="mail" label={t('request.email')} url={mailUrl(contact.email)} />}
    </View>
  );
}

/** With the contact that an assignment reveals, in full. */
export function OtherParty({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { contact } = request;
  return (
    <View style={styles.party}>
      <Person request={request} />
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
  line: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
