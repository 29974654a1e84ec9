import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { canWithdraw, startsWithinSlots, type Discipline } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import { IconNote } from '@/components/IconNote';
import { MainButton } from '@/components/MainButton';
import type { StackRoutes } from '@/navigation/routes';
import { blockerText, claimBlockerFor, type ClaimBlocker } from '@/requests/claimBlocker';
import { isDetailed, type KnownRequest } from '@/requests/shownStatus';
import { TermChanges } from '@/requests/TermChanges';
import { useUsualClassText } from '@/requests/useUsualClassText';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connection';
import { useLocale } from '@/stores/language';
import type { Claim } from './useClaim';

/** The exact reason why the button is disabled, and the screen on which to put it right. */
function ClaimBlockerBanner({ blocker, discipline }: { blocker: ClaimBlocker; discipline: Discipline }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation<StackNavigationProp<StackRoutes>>();

  function remedy() {
    switch (blocker.kind) {
      case 'overlap':
        return {
          label: t('request.fix.seeOverlap'),
          onPress: () => navigation.push('Request', { id: blocker.other.id }),
        };
      case 'withdrewTwice':
        return undefined;
      case 'unavailable':
        return { label: t('request.fix.availability'), onPress: () => navigation.navigate('Availability') };
      case 'pending':
      case 'disciplinePending':
      case 'rejected':
        return {
          label: t('request.fix.seeCertifications'),
          onPress: () => navigation.navigate('Certifications'),
        };
      default:
        return {
          label: t('request.fix.addCertification'),
          onPress: () => navigation.navigate('CertificationNew'),
        };
    }
  }

  return <Banner tone="warning" message={blockerText(blocker, discipline, locale)} action={remedy()} />;
}

function NewTermsDialog({ before, after, claim }: NonNullable<Claim['question']> & { claim: Claim }) {
  const { t } = useTranslation();
  // What is accepted is what the dialog opened on. The server refuses it if the terms change again.
  const [offered] = useState(after);
  return (
    <Dialog
      visible
      title={t('request.newTerms.title')}
      message={t('request.newTerms.message')}
      confirm={{ label: t('request.newTerms.accept'), onPress: () => claim.accept(offered) }}
      cancelLabel={t('request.newTerms.decline')}
      onDismiss={() => claim.decline(offered)}
    >
      <TermChanges before={before} after={offered} />
    </Dialog>
  );
}

/** The cover button of someone else's open class, under whatever should be known before tapping it. */
export function ClaimPanel({ request, claim }: { request: KnownRequest; claim: Claim }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const online = useOnline();
  const usualClass = useUsualClassText()(request);
  const blocker = claimBlockerFor(request, me, now);
  const { failure } = claim;

  function explanation() {
    if (failure === 'unknown')
      return <Banner tone="warning" icon="clock" message={t('request.claim.checking')} />;
    if (blocker) return <ClaimBlockerBanner blocker={blocker} discipline={request.discipline} />;
    if (!online) return <IconNote icon="offline" ink="warning" text={t('request.why.offline')} />;
    if (failure === 'notReceived') return <Banner tone="danger" message={t('request.claim.notReceived')} />;
    if (failure) return <Banner tone="danger" message={t(`errors.${failure}`)} />;
    return (
      <>
        {claim.hasUnseenTerms && <IconNote icon="edit" ink="warning" text={t('request.newTerms.note')} />}
        {isDetailed(request) && request.handedBack && (
          <IconNote icon="info" ink="muted" text={t('request.outcome.handedBack')} />
        )}
        {usualClass !== undefined && <IconNote icon="timetable" ink="warning" text={usualClass} />}
        {!canWithdraw(request, now) && (
          <IconNote icon="clock" ink="warning" text={t('request.claim.noWithdrawal')} />
        )}
        {!startsWithinSlots(request, me.slots) && (
          <IconNote icon="info" ink="muted" text={t('request.claim.outsideSlots')} />
        )}
      </>
    );
  }

  return (
    <>
      {explanation()}
      <MainButton
        label={t('request.claim.action')}
        busy={claim.isSending}
        disabled={blocker !== null || !online}
        onPress={claim.tap}
      />
      {claim.question && (
        <NewTermsDialog key={claim.question.before.version} {...claim.question} claim={claim} />
      )}
    </>
  );
}
