import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';

const SOURCES = [
  { use: 'communes', name: 'Etalab · Insee · La Poste', terms: 'Licence Ouverte · data.gouv.fr' },
  { use: 'positions', name: 'GeoNames', terms: 'CC BY 4.0 · geonames.org' },
  { use: 'streets', name: 'Base Adresse Nationale', terms: 'Licence Ouverte 2.0 · adresse.data.gouv.fr' },
  { use: 'zones', name: 'Timezone Boundary Builder', terms: 'ODbL · © OpenStreetMap' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('settings.credits.title')}>
      <Text ink="muted">{t('settings.credits.intro')}</Text>
      {SOURCES.map(({ use, name, terms }) => (
        <Card key={use}>
          <Text variant="subheading">{t(`settings.credits.${use}`)}</Text>
          <Text>{name}</Text>
          <Text selectable variant="small" ink="muted">
            {terms}
          </Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}
