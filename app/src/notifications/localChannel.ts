import type { ReceivedNotification } from '@releve/core';
import { askForBannersOnce } from './permission';
import type { PushChannel } from './pushChannel';

const listeners = new Set<(notification: ReceivedNotification) => void>();

/** Its notifications come from the app's own socket, so it hears them only while the app runs. */
export const localChannel: PushChannel = {
  register: askForBannersOnce,
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function deliverLocally(notification: ReceivedNotification) {
  for (const listener of listeners) listener(notification);
}
