import { ERROR_STATUS } from '@releve/core';
import { AxiosError } from 'axios';
import { http } from '@/api/transport';
import { answerFaults, callFaults } from './routeCheck';

/** An answer that is not a success: a status with a body, or a fault of the network. */
class FailedAnswer {
  constructor(readonly outcome) {}
}

export const httpError = (status, data?) => new FailedAnswer({ response: { status, data } });
export const refusal = (code, fields?) =>
  httpError(ERROR_STATUS[code], { error: { code, message: code, fields } });
export const unreachable = () => new FailedAnswer({ code: AxiosError.ERR_NETWORK });
export const timedOut = () => new FailedAnswer({ code: AxiosError.ETIMEDOUT });

/** An answer that the test holds back until it calls `give`. */
export function heldAnswer() {
  let give;
  const answer = new Promise((resolve) => (give = resolve));
  return { answer, give };
}

const answers = new Map();
let calls = [];
const faults = [];

/**
 * Canned answers behind axios. It holds no rules, since the browser tests run against the real server,
 * but a call or an answer that does not fit core's table of routes fails the test.
 */
export const server = {
  /** `route` is a method and a path; `answer` is a body, a failure, or a function of the call that gives one. */
  on: (route, answer) => void answers.set(route, answer),
  /** The calls that a route has had, each as `{ config, params, body, token }`. */
  calls: (route) => calls.filter((call) => call.route === route),
  /** Empties the list of what did not fit the table. */
  takeFaults: () => faults.splice(0),
  reset() {
    answers.clear();
    answers.set('GET /health', { ok: true });
    calls = [];
  },
};

http.defaults.adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const call = {
    route,
    config,
    params: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
  calls.push(call);
  faults.push(...callFaults(call));
  const canned = answers.has(route) ? answers.get(route) : refusal('not_found');
  const data = await (typeof canned === 'function' ? canned(call) : canned);
  if (data instanceof FailedAnswer)
    throw new AxiosError(route, data.outcome.code, config, null, data.outcome.response);
  faults.push(...answerFaults(call, data));
  return { status: 200, statusText: 'OK', headers: {}, config, data };
};
