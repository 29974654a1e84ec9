import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { OperatorError } from '../operatorError';
import { readSettings } from './settings';

const SMTP = { SMTP_URL: 'smtps://user:secret@mail.example.org', MAIL_FROM: 'Relève <releve@example.org>' };

test('nothing needs setting, and a blank counts as unset', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toEqual({
    host: '127.0.0.1',
    port: 3000,
    dataDir: resolve('data'),
    reviewerEmails: [],
    logLevel: 'info',
  });
});

test('takes values as people type them', () => {
  const settings = readSettings({
    ...SMTP,
    PUBLIC_URL: 'https://Releve.example.org/',
    REVIEWER_EMAILS: ' A@Example.org; b@example.org, ',
    TRUST_PROXY: '10.0.0.0/8, ::1',
  });
  expect(settings).toMatchObject({
    smtp: { url: SMTP.SMTP_URL, from: SMTP.MAIL_FROM },
    publicUrl: 'https://releve.example.org',
    reviewerEmails: ['a@example.org', 'b@example.org'],
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  ['true', ['loopback', 'uniquelocal']],
  ['false', []],
])('TRUST_PROXY=%s trusts %j', (TRUST_PROXY, trusted) => {
  expect(readSettings({ TRUST_PROXY }).trustedProxies).toEqual(trusted);
});

test.each([
  ['PORT', { PORT: '80a' }],
  ['PORT', { PORT: '65536' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://user:secret@host/db' }],
  ['SMTP_URL', { ...SMTP, SMTP_URL: 'user:secret@mail.example.org' }],
  ['SMTP_URL needs MAIL_FROM', { SMTP_URL: SMTP.SMTP_URL }],
  ['MAIL_FROM', { ...SMTP, MAIL_FROM: 'Relève' }],
  ['MAIL_FROM needs SMTP_URL', { MAIL_FROM: SMTP.MAIL_FROM }],
  ['PUBLIC_URL needs SMTP_URL', { PUBLIC_URL: 'https://releve.example.org' }],
  ['PUBLIC_URL', { ...SMTP, PUBLIC_URL: 'releve.example.org' }],
  ['PUBLIC_URL', { ...SMTP, PUBLIC_URL: 'https://example.org/releve' }],
  ['REVIEWER_EMAILS', { REVIEWER_EMAILS: 'a@example.org,b' }],
  ['TLS_CERT', { TLS_CERT: 'missing.pem', TLS_KEY: 'package.json' }],
  ['TLS_CERT needs TLS_KEY', { TLS_CERT: 'package.json' }],
  ['TLS_CERT and TLS_KEY', { TLS_CERT: 'package.json', TLS_KEY: 'package.json' }],
  ['TRUST_PROXY', { TRUST_PROXY: '1' }],
  ['TRUST_PROXY', { TRUST_PROXY: '0.0.0.0/0' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'proxy.example.org' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'loud' }],
])('names %s when given %j, and repeats no password', (name, variables) => {
  const read = () => readSettings(variables);
  expect(read).toThrow(OperatorError);
  expect(read).toThrow(new RegExp(`^${name}(?!.*secret)`));
});
