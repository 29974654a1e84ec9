import { useMe } from '@/api/me';

export function useProfile() {
  const { profile } = useMe();
  if (!profile) throw new Error('Browse is shown only to an account that has a profile.');
  return profile;
}
