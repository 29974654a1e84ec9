import type { Notice } from '@releve/core';
import { askForBannersOnce } from './permission';
import type { PushChannel } from './pushChannel';

const listeners = new Set<(notice: Notice) => void>();

/** Its alerts come from the app's own socket, so it hears them only while the app runs. */
export const localChannel: PushChannel = {
  register: askForBannersOnce,
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function deliverLocally(notice: Notice) {
  for (const listener of listeners) listener(notice);
}
