import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'classes';

interface BannerPermission {
  status: 'granted' | 'denied' | 'undetermined' | 'unsupported';
  canAskAgain: boolean;
}

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android still answers `granted` when the user has turned off the app's only channel. */
async function unlessChannelIsOff(permission: BannerPermission): Promise<BannerPermission> {
  if (Platform.OS !== 'android') return permission;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE
    ? { status: 'denied', canAskAgain: false }
    : permission;
}

/** The phone's own notifications. */
export const systemBanners = {
  permission: () => Notifications.getPermissionsAsync().then(unlessChannelIsOff),

  /** Android 13 shows no permission prompt until a channel exists. */
  async prepare(channelName: string) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  ask: () => Notifications.requestPermissionsAsync().then(unlessChannelIsOff),

  async show(content: { title: string; body: string; data: Record<string, unknown> }) {
    await Notifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } });
  },

  /** Hears the tap that started the app too. */
  onTap(listener: (data: unknown) => void) {
    function answer(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    answer(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
