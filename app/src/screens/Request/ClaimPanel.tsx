import { canWithdraw, startsWithinSlots } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton } from '../../components/MainButton';
import { Remark } from '../../components/Remark';
import { useNow } from '../../stores/clock';
import { useOnline } from '../../stores/connection';
import { useMe } from '../../stores/session';
import { obstacleTo } from './obstacle';
import type { KnownClass } from './standing';
import type { Claim } from './useClaim';
import { WhyNot } from './WhyNot';

/** The cover button of someone else's open class, under whatever should be known before tapping it. */
export function ClaimPanel({ lesson, claim }: { lesson: KnownClass; claim: Claim }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const online = useOnline();
  const obstacle = obstacleTo(lesson, me, now);
  const { setback } = claim;

  function explanation() {
    if (setback === 'unknown')
      return <Banner tone="warning" icon="clock" message={t('request.claim.checking')} />;
    if (obstacle) return <WhyNot obstacle={obstacle} discipline={lesson.discipline} />;
    if (!online) return <Remark icon="offline" ink="warning" text={t('request.why.offline')} />;
    if (setback === 'notReceived') return <Banner tone="danger" message={t('request.claim.notReceived')} />;
    if (setback) return <Banner tone="danger" message={t(`errors.${setback}`)} />;
    return (
      <>
        {!canWithdraw(lesson, now) && (
          <Remark icon="clock" ink="warning" text={t('request.claim.noWithdrawal')} />
        )}
        {!startsWithinSlots(lesson, me.slots) && (
          <Remark icon="info" ink="muted" text={t('request.claim.outsideSlots')} />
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
        disabled={obstacle !== null || !online}
        onPress={claim.send}
      />
    </>
  );
}
