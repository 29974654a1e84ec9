import type { Notification } from '@releve/core';
import { askForBannersOnce } from './permission';
import type { PushChannel } from './pushChannel';

const listeners = new Set<(notification: Notification) => void>();

/** Its alerts come from the app's own socket, so it hears them only while the app runs. */
export const localChannel: PushChannel = {
  register: askForBannersOnce,
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function deliverLocally(notification: Notification) {
  for (const listener of listeners) listener(notification);
}
