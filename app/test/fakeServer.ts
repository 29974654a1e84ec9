import { ERROR_STATUS } from '@releve/core';
import { AxiosError } from 'axios';
import { http } from '@/api/transport';

/** An answer that is not a success: a status with a body, or a fault of the network. */
class ClaimFailure {
  constructor(readonly outcome) {}
}

export const httpError = (status, data?) => new ClaimFailure({ response: { status, data } });
export const refusal = (code, fields?) =>
  httpError(ERROR_STATUS[code], { error: { code, message: code, fields } });
export const unreachable = () => new ClaimFailure({ code: AxiosError.ERR_NETWORK });
export const timedOut = () => new ClaimFailure({ code: AxiosError.ETIMEDOUT });

/** An answer that the test holds back until it calls `give`. */
export function heldAnswer() {
  let give;
  const answer = new Promise((resolve) => (give = resolve));
  return { answer, give };
}

const answers = new Map();
let calls = [];

/** Canned answers behind axios. It holds no rules: the browser tests run against the real server. */
export const server = {
  /** `route` is a method and a path; `answer` is a body, a setback, or a function of the call that gives one. */
  on: (route, answer) => void answers.set(route, answer),
  /** The calls that a route has had, each as `{ config, params, body, token }`. */
  calls: (route) => calls.filter((call) => call.route === route),
  reset() {
    answers.clear();
    answers.set('GET /health', {});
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
  const canned = answers.has(route) ? answers.get(route) : refusal('not_found');
  const data = await (typeof canned === 'function' ? canned(call) : canned);
  if (data instanceof ClaimFailure)
    throw new AxiosError(route, data.outcome.code, config, null, data.outcome.response);
  return { status: 200, statusText: 'OK', headers: {}, config, data };
};
