import { useTranslation } from 'react-i18next';
import { failureOf, failureText } from '../api/failure';
import { Blank } from './Blank';
import { Button } from './Button';

/** Stands in for content that could not be loaded. */
export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Blank icon={failureOf(error).kind === 'offline' ? 'offline' : 'warning'} title={failureText(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </Blank>
  );
}
