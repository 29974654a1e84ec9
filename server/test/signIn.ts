import type { Mail } from '../src/mailers/mailer';
import type { TestApp } from './app';
import { clientOf } from './client';

export const PASSWORD = 'sample long passphrase';

/** The six-digit numbers in a mail: a code mail holds exactly one. */
export const codesIn = ({ text }: Mail) => text.match(/\b\d{6}\b/g) ?? [];

/** Somebody who is not signed in, calling from this IP address. */
export function visitorOf(app: TestApp, ip = '192.0.2.1') {
  const client = clientOf(app.url, () => ({ 'x-forwarded-for': ip }));
  const requestCode = (email: string) => client.post('/auth/code/request', { email });
  return {
    ...client,
    requestCode,
    async receiveCode(email: string) {
      await requestCode(email);
      return (await app.takeMails()).flatMap(codesIn).at(-1) as string;
    },
    verify: (email: string, code: string) => client.post('/auth/code/verify', { email, code }),
    signIn: (email: string, password = PASSWORD) => client.post('/auth/signin', { email, password }),
    refresh: (refreshToken: string) => client.post('/auth/refresh', { refreshToken }),
  };
}

/** Makes the calls one after the other, and returns their statuses. */
export async function statusesOf(count: number, call: (index: number) => Promise<{ status: number }>) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await call(index)).status);
  return statuses;
}

export const times = <Value>(count: number, value: Value) => Array<Value>(count).fill(value);
