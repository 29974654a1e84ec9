import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';

export function BackToList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Browse' }));
  return <Button icon="browse" label={t('request.backToList')} onPress={goBack} />;
}
