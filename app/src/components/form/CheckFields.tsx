import { useTranslation } from 'react-i18next';
import { Text } from '../Text';

/** Stands by a form's main action, since the field at fault may be out of view. */
export function CheckFields() {
  const { t } = useTranslation();
  return (
    <Text variant="small" ink="danger">
      {t('inputs.checkFields')}
    </Text>
  );
}
