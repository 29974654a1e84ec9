import type { ReceivedNotification } from '@releve/core';

/** How notifications reach this phone. */
export interface PushChannel {
  /** Asks for whatever the channel needs to show them. */
  register: () => Promise<void>;
  /** Calls the listener for each one, until the returned function is called. */
  onMessage: (listener: (notification: ReceivedNotification) => void) => () => void;
}
