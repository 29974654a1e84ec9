import { failureText } from '@/api/failure';
import { useLocale } from '@/stores/language';
import { Banner } from './Banner';

/** Why an action failed, or nothing when it has not. */
export function FailureBanner({ error }: { error: unknown }) {
  const locale = useLocale();
  return error ? <Banner key={locale} tone="danger" message={failureText(error)} /> : null;
}
