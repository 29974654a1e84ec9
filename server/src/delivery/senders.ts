import { setImmediate } from 'node:timers/promises';
import { SECOND_MS } from '@releve/core';
import type { Priority } from '../mail/queue';
import { deleteMails, MAIL_CHANNEL } from '../mail/repository';
import type { Services } from '../services';
import { startSends } from './send';

const LOOK_EVERY_MS = 5 * SECOND_MS;
const STOP_WITHIN_MS = 3 * SECOND_MS;
/** Kept for sign-in codes, so that other mail never holds one up. */
const CONNECTIONS_FOR_CODES = 2;

/** Keeps up to `size` sends under way, of the mail whose priority is `lowest` or higher. */
function createLane(services: Services, lowest: Priority, size: number) {
  const sends = new Set<Promise<void>>();
  const finishedIds: string[] = [];
  let filling: Promise<void> | undefined;
  let isWoken = false;
  let stopped = false;

  const warn = (err: unknown) => services.log.warn({ err }, 'The mail queue could not be read');
  const deleteFinished = () => deleteMails(services.database.db, finishedIds.splice(0));

  async function fill() {
    // Sends that end together share their queries, and on the embedded engine callers get their turn.
    await setImmediate();
    isWoken = false;
    await deleteFinished();
    if (stopped || sends.size === size) return;
    for (const started of await startSends(services, lowest, size - sends.size)) {
      const send = started
        .then((id) => {
          if (id) finishedIds.push(id);
        })
        .catch(warn)
        .finally(() => {
          sends.delete(send);
          wake();
        });
      sends.add(send);
    }
  }

  function wake() {
    isWoken = true;
    filling ??= fill()
      .catch(warn)
      .finally(() => {
        filling = undefined;
        if (isWoken) wake();
      });
  }

  async function stop() {
    stopped = true;
    await filling;
    await Promise.all(sends);
    while (filling) await filling;
  }
  return { wake, stop };
}

/** Sends mail as it is committed, by any process, and retries what failed. Returns what stops it. */
export async function startMailDelivery(services: Services) {
  const { database, mailer } = services;
  const forCodes = Math.min(CONNECTIONS_FOR_CODES, Math.floor(mailer.connections / 2));
  const lanes = [
    createLane(services, 'code', forCodes),
    createLane(services, 'alert', mailer.connections - forCodes),
  ];
  const wake = () => lanes.forEach((lane) => lane.wake());

  await database.listen(MAIL_CHANNEL, { onMessage: wake, onListening: wake, onLost: () => undefined });
  const retries = setInterval(wake, LOOK_EVERY_MS);
  return async () => {
    clearInterval(retries);
    // A send that is cut short fails, and stays in the queue.
    const deadline = setTimeout(mailer.close, STOP_WITHIN_MS);
    await Promise.all(lanes.map((lane) => lane.stop()));
    clearTimeout(deadline);
    mailer.close();
  };
}
