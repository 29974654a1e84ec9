import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import * as z from 'zod';
import { queryClient } from '@/api/queryClient';
import { readForAccount, writeForAccount } from '@/stores/accountStorage';
import { systemBanners } from './systemBanners';

const ASKED = 'askedForBanners';
const PERMISSION_KEY = ['bannerPermission'];

async function ask() {
  queryClient.setQueryData(PERMISSION_KEY, await systemBanners.ask());
}

/** Android answers `denied` before it has ever prompted, so only a note of our own tells a refusal. */
export async function askForBannersOnce() {
  await systemBanners.prepare(t('notificationText.channel'));
  const { status, canAskAgain } = await systemBanners.permission();
  if (status === 'granted' || !canAskAgain || (await readForAccount(ASKED, z.boolean()))) return;
  await ask();
  writeForAccount(ASKED, true);
}

/** Once the phone refuses to prompt again, only its settings can allow banners. */
export async function enableBanners() {
  await ((await systemBanners.permission()).canAskAgain ? ask() : openSettings());
}

/** Read again on each return to the foreground, so it follows a change in the phone's settings. */
export function useBannersDenied() {
  const { data } = useQuery({ queryKey: PERMISSION_KEY, queryFn: systemBanners.permission });
  return data?.status === 'denied';
}
