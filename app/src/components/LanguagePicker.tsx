import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLocale } from '@/stores/language';
import { Segments } from './Segments';

// Each language goes by its own name, so that its readers can find it from the other.
const LANGUAGES = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
] as const;

export function LanguagePicker() {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('common.language')}
      options={LANGUAGES}
      value={useLocale()}
      onChange={chooseLanguage}
    />
  );
}
