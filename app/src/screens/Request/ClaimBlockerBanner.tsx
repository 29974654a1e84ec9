import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { dayText, DISCIPLINE_NAMES, type Discipline } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { StackRoutes } from '@/navigation/routes';
import type { ClaimBlocker } from '@/requests/claimBlocker';
import { useLocale } from '@/stores/language';
import { requestLine } from '@/utils/requestText';

/** The exact reason why the button is disabled, and the screen on which to put it right. */
export function ClaimBlockerBanner({
  blocker,
  discipline,
}: {
  blocker: ClaimBlocker;
  discipline: Discipline;
}) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation<StackNavigationProp<StackRoutes>>();

  const message = t(`request.why.${blocker.kind}`, {
    discipline: DISCIPLINE_NAMES[locale][discipline],
    day: 'lastDay' in blocker && dayText(blocker.lastDay, locale, 'withYear'),
    line: 'other' in blocker && requestLine(blocker.other, locale),
  });

  function remedy() {
    switch (blocker.kind) {
      case 'overlap':
        return {
          label: t('request.fix.seeOverlap'),
          onPress: () => navigation.push('Request', { id: blocker.other.id }),
        };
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

  return <Banner tone="warning" message={message} action={remedy()} />;
}
