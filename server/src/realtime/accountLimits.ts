import { LIMITS, MINUTE_MS } from '@releve/core';

/** What each account asks of one process's sockets. Counting by account leaves nothing to gain by reconnecting. */
export class AccountLimits<Socket> {
  private readonly sockets = new Map<string, Set<Socket>>();
  private readonly messages = new Map<string, number>();
  private minute = 0;

  /** Counts a message, each of which costs a read of the account. */
  allowsMessage(accountId: string, now: Date) {
    const minute = Math.floor(now.getTime() / MINUTE_MS);
    if (minute !== this.minute) this.messages.clear();
    this.minute = minute;
    const count = (this.messages.get(accountId) ?? 0) + 1;
    this.messages.set(accountId, count);
    return count <= LIMITS.socketMessagesPerMinute;
  }

  /** Returns those that must make room: the oldest, which are the likeliest to be dead. */
  add(accountId: string, socket: Socket): Socket[] {
    const all = [...(this.sockets.get(accountId) ?? []), socket];
    this.sockets.set(accountId, new Set(all.slice(-LIMITS.socketsPerAccount)));
    return all.slice(0, -LIMITS.socketsPerAccount);
  }

  remove(accountId: string, socket: Socket) {
    const own = this.sockets.get(accountId);
    own?.delete(socket);
    if (own?.size === 0) this.sockets.delete(accountId);
  }
}
