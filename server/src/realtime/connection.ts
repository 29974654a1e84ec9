import { setImmediate } from 'node:timers/promises';
import {
  clientMessageSchema,
  CLOSE_UNAUTHENTICATED,
  HEARTBEAT_MS,
  SECOND_MS,
  type ClientMessage,
} from '@releve/core';
import type { WebSocket } from '@fastify/websocket';
import { authenticate } from '../accounts/authenticate';
import { idsBlockedWith } from '../blocks/repository';
import type { Caller } from '../caller';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { AccountLimits } from './accountLimits';
import { encode, type Delivery, type Subscriber } from './deliveries';

export const CLOSE_GOING_AWAY = 1001;
export const CLOSE_TRY_AGAIN = 1013;
const CLOSE_POLICY_VIOLATION = 1008;

const AUTH_WITHIN_MS = 5 * SECOND_MS;
/** On top of what the kernel holds for a reader, which is far more. */
const MAX_UNSENT_BYTES = 64 * 1024;
const MAX_WAITING_STEPS = 1000;

type Step = () => Promise<unknown> | undefined;

function parseMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * One app's socket. Its messages and the events that it hears are handled strictly in turn: while its
 * account is being read, the rest waits. So nothing is judged by a stale base, or reaches a revoked token.
 */
export class Connection implements Subscriber {
  watchedKm: number | null = null;
  blockedIds = new Set<string | null>();
  private token = '';
  private caller: Caller | null = null;
  private countedAccountId: string | null = null;
  /** Null unless a step is in progress. */
  private waiting: Step[] | null = null;
  private readonly openedAt: number;
  private lastHeartbeatAt: number;

  constructor(
    private readonly socket: WebSocket,
    private readonly services: Services,
    private readonly limits: AccountLimits<Connection>,
  ) {
    this.openedAt = this.lastHeartbeatAt = services.now().getTime();
    socket.on('message', (data: Buffer) => this.inTurn(() => this.answer(parseMessage(data.toString()))));
    socket.on('close', () => this.countAs(null));
  }

  hear(delivery: Delivery) {
    this.inTurn(() => (this.caller ? delivery(this, this.caller) : undefined));
  }

  send(message: Buffer) {
    if (this.socket.readyState === this.socket.OPEN) this.socket.send(message, { binary: false });
  }

  async reload() {
    const caller = await authenticate(this.services, this.token);
    // Read once, then kept by events: a later reading could run ahead of the events still on their way.
    if (caller.profile && caller.profile.id !== this.caller?.profile?.id)
      this.blockedIds = await idsBlockedWith(this.services.database.db, caller.profile.id);
    this.caller = caller;
    return caller;
  }

  /** Applies whatever has fallen due, and drops a socket that has stopped reading. */
  tick(now: Date) {
    const time = now.getTime();
    if (!this.caller) {
      const overdue = !this.waiting && time - this.openedAt >= AUTH_WITHIN_MS;
      if (overdue) this.close(CLOSE_UNAUTHENTICATED, 'Send "auth" within 5 seconds.');
    } else if (time >= this.caller.tokenExpiresAt.getTime()) {
      this.close(CLOSE_UNAUTHENTICATED, 'The token has expired.');
    } else if (time - this.lastHeartbeatAt >= HEARTBEAT_MS) {
      this.lastHeartbeatAt = time;
      this.send(encode({ type: 'heartbeat', now: now.toISOString() }));
    }
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
  }

  close(code: number, reason: string) {
    this.socket.close(code, reason);
  }

  private async answer(message: ClientMessage | undefined) {
    if (!this.caller && message?.type !== 'auth') {
      this.close(CLOSE_UNAUTHENTICATED, 'The first message must be a valid "auth".');
      return;
    }
    if (!message) {
      this.close(CLOSE_POLICY_VIOLATION, 'Send "auth" or "watch", with a radius of 1 to 100.');
      return;
    }

    if (message.type === 'auth') this.token = message.token;
    this.watchedKm = message.radiusKm ?? this.watchedKm;
    // The embedded engine answers without yielding, so a run of messages would keep everyone else waiting.
    await setImmediate();
    // Also for `watch`, which may overtake the event of the change of base that prompted it.
    const { accountId, profile } = await this.reload();
    if (!this.limits.allowsMessage(accountId, this.services.now())) {
      this.close(CLOSE_POLICY_VIOLATION, 'This account has sent too many messages this minute.');
    }
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.countAs(accountId);
    this.send(encode({ type: 'ready', radiusKm: profile && (this.watchedKm ?? profile.radiusKm) }));
  }

  /** A later `auth` may bring another account's token. */
  private countAs(accountId: string | null) {
    if (accountId === this.countedAccountId) return;
    if (this.countedAccountId) this.limits.remove(this.countedAccountId, this);
    this.countedAccountId = accountId;
    for (const oldest of accountId ? this.limits.add(accountId, this) : []) {
      oldest.close(CLOSE_POLICY_VIOLATION, 'This account has too many sockets.');
    }
  }

  private inTurn(step: Step) {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.waiting) {
      if (this.waiting.push(step) > MAX_WAITING_STEPS) this.close(CLOSE_TRY_AGAIN, 'Too far behind.');
      return;
    }
    const inProgress = step();
    if (inProgress) void this.holdUntil(inProgress);
  }

  private async holdUntil(inProgress: Promise<unknown>) {
    const held: Step[] = [];
    this.waiting = held;
    await inProgress.catch((error: unknown) => this.fail(error));
    this.waiting = null;
    for (const step of held) this.inTurn(step);
  }

  /** Only a refused token may be reported as one: the app answers that by renewing it, or signing out. */
  private fail(error: unknown) {
    if (error instanceof Refusal && error.code === 'unauthenticated') {
      this.close(CLOSE_UNAUTHENTICATED, 'The token is not valid.');
      return;
    }
    this.services.log.warn({ err: error }, 'A socket was closed because its account could not be read');
    this.close(CLOSE_TRY_AGAIN, 'The account could not be read.');
  }
}
