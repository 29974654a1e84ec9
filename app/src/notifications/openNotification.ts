import { CommonActions } from '@react-navigation/native';
import * as z from 'zod';
import { markNotificationsRead } from '@/api/notifications';
import { navigationRef } from '@/utils/navigationRef';

/** What a tap needs of a notification. The phone's banner carries it, and hands it back untyped. */
export const tapSchema = z.object({
  id: z.string(),
  link: z.object({ name: z.string(), params: z.custom<object>().optional() }),
});

export function openNotification({ id, link }: z.infer<typeof tapSchema>) {
  function go() {
    navigationRef.removeListener('ready', go);
    navigationRef.dispatch(CommonActions.navigate(link.name, link.params));
  }
  // The tap that starts the app comes before its screens.
  if (navigationRef.isReady()) go();
  else navigationRef.addListener('ready', go);

  // Left unread when offline, it only stays counted on the bell.
  markNotificationsRead([id]).catch(() => undefined);
}
