import { LIMITS, MINUTE_MS } from '@releve/core';

/** What each account asks of one process's sockets. Counting by account leaves nothing to gain by reconnecting. */
export class AccountLimits<Socket> {
  private readonly sockets = new Map<string, Set<Socket>>();
  private readonly messages = new Map<string, number>();
  private minute = 0;

  /** Counts a message, each of which costs a read of the account. */
  allowsMessage(userId: string, now: Date) {
    const minute = Math.floor(now.getTime() / MINUTE_MS);
    if (minute !== this.minute) this.messages.clear();
    this.minute = minute;
    const count = (this.messages.get(userId) ?? 0) + 1;
    this.messages.set(userId, count);
    return count <= LIMITS.socketMessagesPerMinute;
  }

  /** Returns those that must make room: the oldest, which are the likeliest to be dead. */
  add(userId: string, socket: Socket): Socket[] {
    const all = [...(this.sockets.get(userId) ?? []), socket];
    this.sockets.set(userId, new Set(all.slice(-LIMITS.socketsPerAccount)));
    return all.slice(0, -LIMITS.socketsPerAccount);
  }

  remove(userId: string, socket: Socket) {
    const own = this.sockets.get(userId);
    own?.delete(socket);
    if (own?.size === 0) this.sockets.delete(userId);
  }
}
