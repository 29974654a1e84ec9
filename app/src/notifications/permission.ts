import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import { queryClient } from '../api/queryClient';
import { systemBanners } from './systemBanners';

const PERMISSION_KEY = ['bannerPermission'];

async function ask() {
  queryClient.setQueryData(PERMISSION_KEY, await systemBanners.ask());
}

export async function askForBannersOnce() {
  await systemBanners.prepare(t('alerts.channel'));
  if ((await systemBanners.permission()).status === 'undetermined') await ask();
}

/** Once the phone refuses to prompt again, only its settings can allow banners. */
export async function enableBanners() {
  await ((await systemBanners.permission()).canAskAgain ? ask() : openSettings());
}

/** Read again on each return to the foreground, so it follows a change in the phone's settings. */
export function useBannersDenied() {
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: systemBanners.permission,
    networkMode: 'always',
    staleTime: 0,
  });
  return data?.status === 'denied';
}
