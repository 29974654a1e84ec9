import type { Notification } from '@releve/core';

/** How alerts reach this phone. A push vendor would be a second implementation. */
export interface PushChannel {
  /** Asks for whatever the channel needs to show alerts. */
  register: () => Promise<void>;
  /** Calls the listener for each alert, until the returned function is called. */
  onMessage: (listener: (notification: Notification) => void) => () => void;
}
