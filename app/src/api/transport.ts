import { errorBodySchema, SECOND_MS } from '@releve/core';
import axios, {
  AxiosError,
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { setCallUnanswered, setOnline, useConnection } from '@/stores/connection';
import { ApiError, type ApiFailure } from './failure';
import { serverUrl } from './serverUrl';

export const http = axios.create({
  baseURL: serverUrl,
  timeout: 15 * SECOND_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Answers whose body is not the API's: a proxy's, or a refusal of a file that was asked for as bytes. */
const FAILURE_OF_STATUS: Partial<Record<number, ApiFailure>> = {
  401: { kind: 'refused', code: 'unauthenticated' },
  403: { kind: 'refused', code: 'forbidden' },
  404: { kind: 'refused', code: 'not_found' },
  413: { kind: 'refused', code: 'too_large' },
  429: { kind: 'refused', code: 'rate_limited' },
  502: { kind: 'offline' },
  503: { kind: 'offline' },
  504: { kind: 'timeout' },
};

function failureOfAnswer(response: AxiosResponse): ApiFailure {
  const refusal = errorBodySchema.safeParse(response.data).data?.error;
  if (refusal) return { kind: 'refused', code: refusal.code, fields: refusal.fields };
  return FAILURE_OF_STATUS[response.status] ?? { kind: 'refused', code: 'internal' };
}

/** Android reports a timeout as a network error, so only the time spent tells them apart. */
const hasTimedOut = ({ code, config }: AxiosError, spentMs: number) =>
  code === AxiosError.ETIMEDOUT || spentMs >= (config?.timeout ?? Infinity);

let answerCount = 0;

function noteAnswer() {
  answerCount += 1;
  setOnline(true);
}

/** One exchange with the server, which also tells whether it can be reached. Throws `ApiError`. */
export async function send<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const sentAt = Date.now();
  const answersBefore = answerCount;
  try {
    const { data } = await http.request<Answer>(config);
    noteAnswer();
    return data;
  } catch (error) {
    if (isCancel(error)) throw new ApiError({ kind: 'abandoned' });
    if (!isAxiosError(error)) throw error;
    if (!error.response && hasTimedOut(error, Date.now() - sentAt)) {
      // A call sent in a tunnel says nothing of the network once a later one has been answered.
      if (answerCount === answersBefore) setCallUnanswered();
      throw new ApiError({ kind: useConnection.getState().online ? 'timeout' : 'offline' });
    }
    const failure: ApiFailure = error.response ? failureOfAnswer(error.response) : { kind: 'offline' };
    if (failure.kind === 'refused') noteAnswer();
    if (failure.kind === 'offline') setOnline(false);
    throw new ApiError(failure);
  }
}
