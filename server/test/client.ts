export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, otherwise a Buffer. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on whatever came back
  body: any;
}

type HeaderValues = Record<string, string>;

/** Calls the API over HTTP. A body is sent as JSON, unless it is a `FormData`. */
export function clientOf(url: string, headers: () => HeaderValues | Promise<HeaderValues> = () => ({})) {
  async function call(
    method: string,
    path: string,
    body?: unknown,
    extra: HeaderValues = {},
  ): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...(await headers()), ...extra },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}
export type Client = ReturnType<typeof clientOf>;

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

/** A client that always sends this access token. */
export const clientWith = (url: string, token: string) => clientOf(url, () => bearer(token));

/** `200`, or `409 already_covered`: what most assertions need of an answer. */
export const outcomeOf = ({ status, body }: Answer) => [status, body?.error?.code].join(' ').trim();
