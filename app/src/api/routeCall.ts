import type { Route } from '@releve/core';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

/** Fields that travel as text are given as the numbers and lists that the server reads from them. */
type TextFields<Schema> = {
  [Name in keyof z.input<Schema>]: Readonly<z.output<Schema>[Name & keyof z.output<Schema>]>;
};

/** What a route must be given: `params`, `query` and `body`, if it has them. */
export type RouteInput<R extends Route> = (R extends { params: infer Schema }
  ? { params: TextFields<Schema> }
  : unknown) &
  (R extends { query: infer Schema } ? { query: TextFields<Schema> } : unknown) &
  (R extends { body: infer Schema }
    ? { body: R extends { upload: true } ? TextFields<Schema> : z.input<Schema> }
    : unknown);

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'responseType' | 'onUploadProgress'
> {
  headers?: Record<string, string>;
  /** The file of an upload: see `attach`. */
  file?: unknown;
}

const withListsJoined = (fields: object = {}) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]: [string, unknown]) => [
      name,
      Array.isArray(value) ? value.join(',') || undefined : value,
    ]),
  );

export function axiosConfigOf(
  { method, path, upload }: Route,
  {
    params = {},
    query,
    body,
    file,
    headers,
    ...options
  }: CallOptions & { params?: Record<string, string>; query?: object; body?: object },
): AxiosRequestConfig {
  return {
    ...options,
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    params: withListsJoined(query),
    headers: upload ? { ...headers, 'Content-Type': 'multipart/form-data' } : headers,
    data: upload ? { ...withListsJoined(body), file } : body,
  };
}
