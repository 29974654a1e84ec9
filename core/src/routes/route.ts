import type { z } from 'zod';

/** One route of the API. The server validates by it, and the app's calls take their types from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. The default is `profile`: a signed-in account that has one. */
  access?: 'anyone' | 'account' | 'profile' | 'reviewer';
  /** A suspended account may call it too. Any other route answers it 403 `suspended`. */
  whileSuspended?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Raises the limit on the size of a JSON body. */
  bodyBytes?: number;
  /** The body is a multipart form, with a `file` beside its fields. */
  upload?: true;
  /** The JSON answer. */
  response?: z.ZodType;
  /** The media types of an answer that is a file. */
  produces?: readonly string[];
  /** The statuses of a success, the usual one first. The default is 200, or 204 with nothing to answer. */
  statuses?: readonly [number, ...number[]];
}

export type RouteTable = Record<string, Route>;

/** A part of a route once it is parsed, or undefined if the route has no such part. */
export type Parsed<R extends Route, Part extends 'params' | 'query' | 'body' | 'response'> =
  R extends Record<Part, infer Schema> ? z.output<Schema> : undefined;
