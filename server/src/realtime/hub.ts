import type { WebSocket } from '@fastify/websocket';
import type { ChannelListener } from '../database/database';
import type { LiveEvent } from '../events/events';
import type { Services } from '../services';
import { AccountLimits } from './accountLimits';
import { CLOSE_GOING_AWAY, CLOSE_TRY_AGAIN, Connection } from './connection';
import { deliveryOf } from './deliveries';

/** One timer serves every socket's deadlines and heartbeats. */
const TICK_MS = 250;
const NOT_LISTENING = 'Live updates are interrupted.';

/** The sockets of one process. It keeps none while it could miss an event, so their apps know to resync. */
export class Hub implements ChannelListener {
  private readonly connections = new Set<Connection>();
  private readonly limits = new AccountLimits<Connection>();
  private readonly timer = setInterval(() => this.tick(), TICK_MS).unref();
  private listening = false;

  constructor(private readonly services: Services) {}

  accept(socket: WebSocket) {
    if (!this.listening) {
      socket.close(CLOSE_TRY_AGAIN, NOT_LISTENING);
      return;
    }
    const connection = new Connection(socket, this.services, this.limits);
    this.connections.add(connection);
    socket.on('close', () => this.connections.delete(connection));
  }

  onListening() {
    this.listening = true;
  }

  onLost() {
    this.listening = false;
    this.closeAll(CLOSE_TRY_AGAIN, NOT_LISTENING);
  }

  onMessage(payload: string) {
    if (this.connections.size === 0) return;
    try {
      const delivery = deliveryOf(JSON.parse(payload) as LiveEvent);
      for (const connection of this.connections) connection.hear(delivery);
    } catch (error) {
      this.services.log.warn({ err: error }, 'Sockets were closed because an event could not be forwarded');
      this.closeAll(CLOSE_TRY_AGAIN, NOT_LISTENING);
    }
  }

  stop() {
    clearInterval(this.timer);
    this.listening = false;
    this.closeAll(CLOSE_GOING_AWAY, 'The server is stopping.');
  }

  private tick() {
    const now = this.services.now();
    for (const connection of this.connections) connection.tick(now);
  }

  private closeAll(code: number, reason: string) {
    for (const connection of this.connections) connection.close(code, reason);
  }
}
