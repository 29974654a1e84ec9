import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { dayText, DISCIPLINE_NAMES, type Discipline } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { StackRoutes } from '../../navigation/routes';
import { useLocale } from '../../stores/language';
import { classLine } from '../../utils/classText';
import type { Obstacle } from './obstacle';

/** The exact reason why the button is disabled, and the screen on which to put it right. */
export function WhyNot({ obstacle, discipline }: { obstacle: Obstacle; discipline: Discipline }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation<StackNavigationProp<StackRoutes>>();

  const message = t(`request.why.${obstacle.kind}`, {
    discipline: DISCIPLINE_NAMES[locale][discipline],
    day: 'lastDay' in obstacle && dayText(obstacle.lastDay, locale, 'withYear'),
    line: 'other' in obstacle && classLine(obstacle.other, locale),
  });

  function remedy() {
    switch (obstacle.kind) {
      case 'overlap':
        return {
          label: t('request.fix.seeOverlap'),
          onPress: () => navigation.push('Request', { id: obstacle.other.id }),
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
