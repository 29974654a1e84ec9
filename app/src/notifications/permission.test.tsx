import { waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AndroidImportance, getNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { press } from '../../test/gestures';
import { renderScreen } from '../../test/render';
import { BannersDeniedHint } from './BannersDeniedHint';
import { systemBanners } from './systemBanners';

it('counts an Android channel that is turned off as a refusal, and leads to the settings', async () => {
  getNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.NONE });
  const isAndroid = Platform.OS === 'android';
  expect(await systemBanners.permission()).toMatchObject({ status: isAndroid ? 'denied' : 'granted' });
  if (!isAndroid) return;

  await renderScreen(BannersDeniedHint);
  await press('Turn on notifications');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

it('allows banners on a channel that is on', async () => {
  getNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.HIGH });
  expect(await systemBanners.permission()).toMatchObject({ status: 'granted' });
});
