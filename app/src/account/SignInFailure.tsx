import { refusalCodeOf } from '@/api/failure';
import { Banner } from '@/components/Banner';
import { FailureBanner } from '@/components/FailureBanner';

/** The server refuses a wrong code and a wrong password alike, so the form supplies the words. */
export function SignInFailure({ error, whenWrong }: { error: unknown; whenWrong: string }) {
  return refusalCodeOf(error) === 'invalid_credentials' ? (
    <Banner tone="danger" message={whenWrong} />
  ) : (
    <FailureBanner error={error} />
  );
}
