import { errorBodySchema, SECOND_MS } from '@releve/core';
import axios, { AxiosError, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { setOnline } from '@/stores/connection';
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

function classify({ code, response }: AxiosError): ApiFailure {
  if (!response) return { kind: code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline' };
  const refusal = errorBodySchema.safeParse(response.data).data?.error;
  if (refusal) return { kind: 'refused', code: refusal.code, fields: refusal.fields };
  return FAILURE_OF_STATUS[response.status] ?? { kind: 'refused', code: 'internal' };
}

/** One exchange with the server, which also tells whether it can be reached. Throws `ApiError`. */
export async function send<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  try {
    const { data } = await http.request<Answer>(config);
    setOnline(true);
    return data;
  } catch (error) {
    if (isCancel(error)) throw new ApiError({ kind: 'abandoned' });
    if (!isAxiosError(error)) throw error;
    const failure = classify(error);
    if (failure.kind !== 'timeout') setOnline(failure.kind === 'refused');
    throw new ApiError(failure);
  }
}
